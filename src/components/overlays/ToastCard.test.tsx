import { render, screen } from '@testing-library/react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { flushPromises } from '../../../test/support/userActions';
import { ToastCard } from './ToastCard';

async function renderToast({ keyboardHeight = 0 } = {}) {
  useKeyboardState.mockImplementation((selector) => selector({ height: keyboardHeight }));
  const action = { label: 'Undo', onPress: jest.fn() };
  render(<ToastCard type="success" text1="Marked as visited" props={{ action }} isVisible />);
  await flushPromises();
}

test('a toast stays above the keyboard', async () => {
  await renderToast({ keyboardHeight: 320 });

  expect(screen.root).toHaveStyle({ marginBottom: 320 });
});

test('the action keeps a touch that the swipe responder requests', async () => {
  await renderToast();

  const { onResponderTerminationRequest } = screen.getByRole('button', { name: 'Undo' }).props;

  expect(onResponderTerminationRequest()).toBe(false);
});
