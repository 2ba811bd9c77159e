import { useState } from 'react';
import { translateRefusal } from '../i18n/translateRefusal';
import { authApi } from '../redux/authEndpoints';
import { useAppDispatch } from '../redux/hooks';
import { isApiError } from '../services/api/ApiError';
import { requestGoogleAuthorization } from '../services/googleAuthorization';
import { useCompleteSignIn } from './useCompleteSignIn';
import { useServices } from './useServices';
import { useTranslate } from './useTranslate';

export interface GoogleSignInAction {
  signInWithGoogle: () => Promise<void>;
  isSigningIn: boolean;
  errorMessage: string | undefined;
}

export function useGoogleSignIn(keepGuestConversions: boolean): GoogleSignInAction {
  const dispatch = useAppDispatch();
  const translate = useTranslate();
  const { apiUrl } = useServices();
  const completeSignIn = useCompleteSignIn();
  const [isSigningIn, setIsSigningIn] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();

  function describeFailure(error: unknown): string {
    if (!isApiError(error) || error.code === 'invalid_code')
      return translate('account.google.failed');
    if (error.code === 'already_registered') return translate('account.google.hasPassword');
    return translateRefusal(error, translate);
  }

  async function signInWithGoogle(): Promise<void> {
    setIsSigningIn(true);
    setErrorMessage(undefined);

    try {
      const authorization = await requestGoogleAuthorization(apiUrl);
      if (!authorization) return;

      const { token } = await dispatch(
        authApi.endpoints.signInWithGoogle.initiate({ ...authorization, keepGuestConversions }),
      ).unwrap();
      await completeSignIn(token, 'signedIn');
    } catch (error) {
      setErrorMessage(describeFailure(error));
    } finally {
      setIsSigningIn(false);
    }
  }

  return { signInWithGoogle, isSigningIn, errorMessage };
}
