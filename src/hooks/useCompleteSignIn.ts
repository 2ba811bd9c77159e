import { useNavigation } from 'expo-router';
import { goBack } from '../components/navigation/navigate';
import { useAppDispatch } from '../redux/hooks';
import { startSession } from '../redux/sessionThunks';
import { useShowToast } from './useShowToast';
import { useTranslate } from './useTranslate';

type CompleteSignIn = (token: string, messageKey: 'signedIn' | 'signedUp') => Promise<void>;

/** Adopts a member's token, and returns to the tabs. */
export function useCompleteSignIn(): CompleteSignIn {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const showToast = useShowToast();
  const translate = useTranslate();

  return async function completeSignIn(token, messageKey) {
    await dispatch(startSession(token));
    // The user may have closed the screen during the request.
    if (navigation.isFocused()) goBack();
    showToast({ message: translate(`account.${messageKey}`) });
  };
}
