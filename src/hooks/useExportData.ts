import { useExportDataMutation } from '../redux/accountEndpoints';
import { useServices } from './useServices';
import { useShowErrorToast } from './useShowErrorToast';

interface ExportAction {
  exportData: () => Promise<void>;
  isExporting: boolean;
}

export function useExportData(): ExportAction {
  const { fileSharing } = useServices();
  const showErrorToast = useShowErrorToast();
  const [downloadExport, { isLoading: isExporting }] = useExportDataMutation();

  async function exportData(): Promise<void> {
    const request = downloadExport();

    try {
      await fileSharing.shareJsonFile('formulark-export.json', await request.unwrap());
    } catch (error) {
      // Ending the session aborts the request, which is no failure to report.
      if ((error as Error).name !== 'AbortError') showErrorToast(error);
    } finally {
      // Removes the document from the store.
      request.reset();
    }
  }

  return { exportData, isExporting };
}
