import { setStringAsync } from 'expo-clipboard';
import { playLightHaptic } from '../services/haptics';
import { useShowToast } from './useShowToast';
import { useTranslate } from './useTranslate';

export function useCopyFormula(): (formula: string) => Promise<void> {
  const showToast = useShowToast();
  const translate = useTranslate();

  return async function copyFormula(formula) {
    const wasCopied = await setStringAsync(formula).catch(() => false);
    if (!wasCopied) {
      showToast({ message: translate('common.copyFailed'), isError: true });
      return;
    }

    playLightHaptic();
    showToast({ message: translate('common.copied') });
  };
}
