import { useServices } from './useServices';
import { useShowErrorToast } from './useShowErrorToast';

export function useManageSubscription(): () => Promise<void> {
  const { billing } = useServices();
  const showErrorToast = useShowErrorToast();

  return () => billing.manageSubscription().catch(showErrorToast);
}
