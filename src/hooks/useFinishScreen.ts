import { useNavigation } from 'expo-router';
import { goBack } from '../components/navigation/navigate';
import { useShowToast } from './useShowToast';

type FinishScreen = (message: string, leaveScreen?: () => void) => void;

/** Confirms a screen's action with a toast, and leaves the screen unless the user already has. */
export function useFinishScreen(): FinishScreen {
  const navigation = useNavigation();
  const showToast = useShowToast();

  return function finishScreen(message, leaveScreen = goBack) {
    if (navigation.isFocused()) leaveScreen();
    showToast({ message });
  };
}
