import { descriptionEdited, descriptionReplaced, selectDraft } from '../redux/draftSlice';
import { useAppStore } from '../redux/hooks';
import { useShowToast } from './useShowToast';
import { useTranslate } from './useTranslate';

/** Replaces the description, and offers Undo if that discards text the user typed. */
export function useReplaceDescription(): (description: string) => void {
  const store = useAppStore();
  const showToast = useShowToast();
  const translate = useTranslate();

  return function replaceDescription(description) {
    const previousDraft = selectDraft(store.getState());
    store.dispatch(descriptionReplaced(description));
    if (!previousDraft.isEdited || previousDraft.description === description) return;

    showToast({
      message: translate(
        description ? 'convert.descriptionReplaced' : 'convert.descriptionCleared',
      ),
      action: {
        label: translate('common.undo'),
        onPress: () => store.dispatch(descriptionEdited(previousDraft.description)),
      },
    });
  };
}
