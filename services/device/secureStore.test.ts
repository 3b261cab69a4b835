import NativeSecureStore from 'expo-secure-store/build/ExpoSecureStore';
import { saveTokens } from '@/services/session/storedSignIn';
import { expoSecureStore } from './secureStore';

// Only the native module is mocked, so expo-secure-store still validates the key.
jest.mock('expo-secure-store/build/ExpoSecureStore', () => ({
  AFTER_FIRST_UNLOCK: 'afterFirstUnlock',
  setValueWithKeyAsync: jest.fn(),
}));

test('writes tokens with AFTER_FIRST_UNLOCK under a valid key', async () => {
  await saveTokens(
    { secureStore: expoSecureStore },
    { accessToken: 'access', refreshToken: 'refresh' },
  );
  expect(NativeSecureStore.setValueWithKeyAsync).toHaveBeenCalledWith(
    expect.any(String),
    'auth.tokens',
    { keychainAccessible: 'afterFirstUnlock' },
  );
});
