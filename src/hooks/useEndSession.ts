import { useCallback } from 'react';
import { goToConvert } from '../components/navigation/navigate';
import { useAppDispatch } from '../redux/hooks';
import { endSession } from '../redux/sessionThunks';

/** The local half of sign-out and account deletion. */
export function useEndSession(): () => Promise<void> {
  const dispatch = useAppDispatch();

  return useCallback(async () => {
    // Before navigating, so that no screen renders the previous user's data.
    await dispatch(endSession());
    goToConvert();
  }, [dispatch]);
}
