import type { Linking, TextSharing } from '../../src/types/system';
import { showSystemMessage } from '../panel/systemMessageStore';

/** A browser has no maps app, system settings or share sheet, so the preview names the request. */
export const browserLinking: Linking = {
  async openUrl(url) {
    if (/^https?:/i.test(url)) window.open(url, '_blank', 'noopener');
    else showSystemMessage(`A phone opens its maps app: ${url}`);
  },
  openSettings: async () =>
    showSystemMessage('A phone opens its settings. Here, set permissions in the dev panel.'),
};

export const browserTextSharing: TextSharing = {
  copyText: (text) => navigator.clipboard.writeText(text),
  shareText: async (text) => showSystemMessage(`A phone opens its share sheet:\n${text}`),
};
