import { authApi } from '../redux/authEndpoints';
import { useAppDispatch } from '../redux/hooks';
import type { RequestBody } from '../services/api/operations';
import { useCompleteSignIn } from './useCompleteSignIn';

export function useSignIn(): (credentials: RequestBody<'signIn'>) => Promise<void> {
  const dispatch = useAppDispatch();
  const completeSignIn = useCompleteSignIn();

  return async function signIn(credentials) {
    const { token } = await dispatch(authApi.endpoints.signIn.initiate(credentials)).unwrap();
    await completeSignIn(token, 'signedIn');
  };
}
