import { AccessibilityInfo, Keyboard } from 'react-native';
import { openResult } from '../components/navigation/navigate';
import { convertDraft, shortDescriptionSubmitted } from '../redux/convertSlice';
import { selectDescription } from '../redux/draftSlice';
import { useAppStore } from '../redux/hooks';
import { playLightHaptic } from '../services/haptics';
import {
  countCharacters,
  MAX_DESCRIPTION_LENGTH,
  MIN_DESCRIPTION_LENGTH,
} from '../services/limits';
import { useRemainingCount } from './useRemainingCount';
import { useTranslate } from './useTranslate';

export function useConvert(): () => Promise<void> {
  // The description is read on press, so that typing does not render the caller.
  const store = useAppStore();
  const translate = useTranslate();
  const isAtLimit = useRemainingCount() === 0;

  return async function convert() {
    const length = countCharacters(selectDescription(store.getState()));
    if (length < MIN_DESCRIPTION_LENGTH) {
      store.dispatch(shortDescriptionSubmitted());
      return;
    }

    Keyboard.dismiss();
    // The description card already shows the excess.
    if (length > MAX_DESCRIPTION_LENGTH) return;

    playLightHaptic();
    const outcome = await store.dispatch(convertDraft({ isAtLimit }));
    if (!convertDraft.fulfilled.match(outcome)) return;

    const { id, formula } = outcome.payload;
    openResult(id);
    AccessibilityInfo.announceForAccessibility(translate('result.ready', { formula }));
  };
}
