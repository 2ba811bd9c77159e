import { openBrowserAsync } from 'expo-web-browser';
import { useServices } from './useServices';
import { useShowErrorToast } from './useShowErrorToast';

export function useOpenLegalPage(): (page: 'privacy' | 'terms') => void {
  const { apiUrl } = useServices();
  const showErrorToast = useShowErrorToast();

  return function openLegalPage(page) {
    openBrowserAsync(`${apiUrl}/${page}`).catch(showErrorToast);
  };
}
