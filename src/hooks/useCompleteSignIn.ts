import { useAppDispatch } from '../redux/hooks';
import { startSession } from '../redux/sessionThunks';
import { useFinishScreen } from './useFinishScreen';
import { useTranslate } from './useTranslate';

type CompleteSignIn = (token: string, messageKey: 'signedIn' | 'signedUp') => Promise<void>;

/** Adopts a member's token, and returns to the previous screen. */
export function useCompleteSignIn(): CompleteSignIn {
  const dispatch = useAppDispatch();
  const finishScreen = useFinishScreen();
  const translate = useTranslate();

  return async function completeSignIn(token, messageKey) {
    await dispatch(startSession(token));
    finishScreen(translate(`account.${messageKey}`));
  };
}
