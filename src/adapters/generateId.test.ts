import { generateId } from './generateId';

jest.mock('expo-crypto', () => ({ randomUUID: () => 'native-uuid' }));

test('ids come from the native random generator', () => {
  expect(generateId()).toBe('native-uuid');
});
