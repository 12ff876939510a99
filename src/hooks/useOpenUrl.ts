import { showErrorToast } from './toast';
import { useServices } from './useServices';

export function useOpenUrl(): (url: string) => Promise<void> {
  const { linking } = useServices();
  return (url) =>
    linking.openUrl(url).catch(() => {
      const appKind = /^https?:/i.test(url) ? 'browser' : 'maps app';
      showErrorToast(`Couldn’t open a ${appKind}`, `Install a ${appKind}, then try again.`);
    });
}
