import { useEffect } from 'react';
import { useAppSelector } from '../redux/hooks';
import { selectIsTokenRejected } from '../redux/sessionSlice';
import { useEndSession } from './useEndSession';
import { useShowToast } from './useShowToast';
import { useTranslate } from './useTranslate';

/** Clears this device after its session was revoked or its account deleted elsewhere. */
export function useTokenRejection(): void {
  const isTokenRejected = useAppSelector(selectIsTokenRejected);
  const endSession = useEndSession();
  const showToast = useShowToast();
  const translate = useTranslate();

  useEffect(() => {
    if (!isTokenRejected) return;
    void endSession();
    showToast({ message: translate('errors.unauthorized'), isError: true });
  }, [isTokenRejected, endSession, showToast, translate]);
}
