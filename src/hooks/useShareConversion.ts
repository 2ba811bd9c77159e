import { useShareConversionMutation } from '../redux/conversionEndpoints';
import { useServices } from './useServices';
import { useShowErrorToast } from './useShowErrorToast';

interface ShareAction {
  shareConversion: () => Promise<void>;
  isCreatingLink: boolean;
}

export function useShareConversion(conversionId: string): ShareAction {
  const { linkSharing } = useServices();
  const showErrorToast = useShowErrorToast();
  const [createLink, { isLoading: isCreatingLink }] = useShareConversionMutation();

  async function shareConversion(): Promise<void> {
    try {
      const { url } = await createLink(conversionId).unwrap();
      await linkSharing.shareLink(url);
    } catch (error) {
      showErrorToast(error);
    }
  }

  return { shareConversion, isCreatingLink };
}
