import { authApi } from '../redux/authEndpoints';
import { useAppDispatch } from '../redux/hooks';
import type { RequestBody } from '../services/api/operations';
import { useCompleteSignIn } from './useCompleteSignIn';

export function useSignUp(): (credentials: RequestBody<'signUp'>) => Promise<void> {
  const dispatch = useAppDispatch();
  const completeSignIn = useCompleteSignIn();

  return async function signUp(credentials) {
    const { token } = await dispatch(authApi.endpoints.signUp.initiate(credentials)).unwrap();
    await completeSignIn(token, 'signedUp');
  };
}
