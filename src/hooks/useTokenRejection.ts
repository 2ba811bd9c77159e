import { usePathname } from 'expo-router';
import { useEffect } from 'react';
import { selectWasDeletionRequested } from '../redux/accountEndpoints';
import { useAppDispatch, useAppSelector } from '../redux/hooks';
import { selectIsTokenRejected } from '../redux/sessionSlice';
import { endSession } from '../redux/sessionThunks';
import { useEndSession } from './useEndSession';
import { useShowToast } from './useShowToast';
import { useTranslate } from './useTranslate';

/** Clears this device after its session was revoked or its account deleted elsewhere. */
export function useTokenRejection(): void {
  const isTokenRejected = useAppSelector(selectIsTokenRejected);
  const wasDeletionRequested = useAppSelector(selectWasDeletionRequested);
  const isOnSharedFormula = usePathname().startsWith('/s/');
  const dispatch = useAppDispatch();
  const endSessionAndNavigate = useEndSession();
  const showToast = useShowToast();
  const translate = useTranslate();

  useEffect(() => {
    if (!isTokenRejected) return;

    // A shared formula belongs to no session, so its reader stays on it.
    void (isOnSharedFormula ? dispatch(endSession()) : endSessionAndNavigate());

    // After a lost response, a 401 is consistent with a deletion but does not confirm it.
    const key = wasDeletionRequested ? 'account.deletion.sessionEnded' : 'errors.unauthorized';
    showToast({ message: translate(key), isError: true });
  }, [
    isTokenRejected,
    wasDeletionRequested,
    isOnSharedFormula,
    dispatch,
    endSessionAndNavigate,
    showToast,
    translate,
  ]);
}
