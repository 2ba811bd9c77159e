import { DELETION_CACHE_KEY, useDeleteMeMutation } from '../redux/accountEndpoints';
import { useEndSession } from './useEndSession';
import { useShowToast } from './useShowToast';
import { useTranslate } from './useTranslate';

interface DeletionAction {
  deleteAccount: () => Promise<void>;
  isDeleting: boolean;
  /** The failure of the last attempt, after which the account may or may not exist. */
  error: unknown;
}

export function useDeleteAccount(isGuest: boolean): DeletionAction {
  const endSession = useEndSession();
  const showToast = useShowToast();
  const translate = useTranslate();
  const [deleteMe, request] = useDeleteMeMutation({ fixedCacheKey: DELETION_CACHE_KEY });

  async function deleteAccount(): Promise<void> {
    const { error } = await deleteMe();
    if (error) return;

    await endSession();
    showToast({ message: translate(`account.deletion.${isGuest ? 'guest' : 'member'}.done`) });
  }

  return { deleteAccount, isDeleting: request.isLoading, error: request.error };
}
