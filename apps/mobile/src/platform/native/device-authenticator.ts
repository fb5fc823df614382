import NativeVault from '../../../modules/vault-native/src/NativeVault';
import type { DeviceAuthenticator } from '../device-authenticator';

// react-native-keychain does not fit: it ignores the passcode before Android 11, and an open prompt
// blocks all other secrets on Android.
export const deviceAuthenticator: DeviceAuthenticator = {
  isAvailable: () => NativeVault.canAuthenticateUser(),
  authenticateUser: ({ title, cancelLabel }) => NativeVault.authenticateUser(title, cancelLabel),
};
