import { BackHandler } from 'react-native';

import { backButton } from './backButton';

test('a listener is registered for the hardware back button', () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const listener = () => true;

  backButton.subscribe(listener);

  expect(addEventListener).toHaveBeenCalledWith('hardwareBackPress', listener);
});
