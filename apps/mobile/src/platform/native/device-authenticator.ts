import { isPasscodeAuthAvailable } from 'react-native-keychain';
import NativeVault from '../../../modules/vault-native/src/NativeVault';
import type { DeviceAuthenticator } from '../device-authenticator';

export const deviceAuthenticator: DeviceAuthenticator = {
  // Both platforms require a passcode before biometrics can be enrolled.
  isAvailable: isPasscodeAuthAvailable,
  // A prompt from react-native-keychain would block all other secrets on Android while it is open.
  authenticateUser: ({ title, cancelLabel }) => NativeVault.authenticateUser(title, cancelLabel),
};
