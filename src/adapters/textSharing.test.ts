import { setStringAsync } from 'expo-clipboard';
import { Share } from 'react-native';

import { textSharing } from './textSharing';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

test('copyText writes to the clipboard', async () => {
  await textSharing.copyText('1 Park Rd');

  expect(setStringAsync).toHaveBeenCalledWith('1 Park Rd');
});

test('shareText opens the share sheet with a message', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await textSharing.shareText('City Museum');

  expect(share).toHaveBeenCalledWith({ message: 'City Museum' });
});
