import { renderHook } from '@testing-library/react-native';

import { createFakeAppState } from '../../dev/fakes/fakeAppState';
import { flushPromises, performAction } from '../../test/support/userActions';
import { useIsConnected } from './useIsConnected';
import { ServicesContext } from './useServices';

test('a connection that returned without an event is noticed when the app resumes', async () => {
  const appState = createFakeAppState('background');
  const network = { isConnected: jest.fn(async () => false), subscribe: () => () => {} };
  const { result } = renderHook(useIsConnected, {
    wrapper: (props) => <ServicesContext {...props} value={{ appState, network }} />,
  });
  await flushPromises();
  network.isConnected.mockResolvedValue(true);

  await performAction(() => appState.setStatus('active'));

  expect(result.current).toBe(true);
});
