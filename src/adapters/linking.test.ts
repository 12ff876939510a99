import { openURL } from 'expo-linking';

import { linking } from './linking';

jest.mock('expo-linking', () => ({ openURL: jest.fn(), openSettings: jest.fn() }));

test('openUrl rejects when no app handles the URL', async () => {
  openURL.mockRejectedValue(new Error('No Activity found to handle Intent'));

  await expect(linking.openUrl('geo:0,0?q=x')).rejects.toThrow('No Activity');
});
