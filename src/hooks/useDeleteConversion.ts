import { useCallback } from 'react';
import {
  useDeleteConversionMutation,
  useRestoreConversionMutation,
} from '../redux/conversionEndpoints';
import { useShowErrorToast } from './useShowErrorToast';
import { useShowToast } from './useShowToast';
import { useTranslate } from './useTranslate';

/** Deletes on the server at once, which revokes the share link, and then offers Undo. */
export function useDeleteConversion(): (conversionId: string) => void {
  const translate = useTranslate();
  const showToast = useShowToast();
  const showErrorToast = useShowErrorToast();
  const [deleteConversion] = useDeleteConversionMutation();
  const [restoreConversion] = useRestoreConversionMutation();

  return useCallback(
    (conversionId) => {
      function offerUndo(): void {
        showToast({
          message: translate('history.deleted'),
          action: {
            label: translate('common.undo'),
            onPress: () => restoreConversion(conversionId).unwrap().catch(showErrorToast),
          },
        });
      }

      deleteConversion(conversionId).unwrap().then(offerUndo, showErrorToast);
    },
    [deleteConversion, restoreConversion, showErrorToast, showToast, translate],
  );
}
