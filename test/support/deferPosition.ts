import { performAction } from './userActions';

/** Makes position requests wait. Returns the function that answers them. */
export function deferPosition(location) {
  let resolveRequest;
  const request = new Promise((resolve) => (resolveRequest = resolve));
  jest.spyOn(location, 'getCurrentPosition').mockReturnValue(request);
  return (coordinates) => performAction(() => resolveRequest({ ...coordinates, accuracyM: 5 }));
}
