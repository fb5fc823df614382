import { makeAsync } from '../../dev/make-async';
import type { DeviceAuthenticator } from '../../src/platform/device-authenticator';

type AuthenticationResult = 'success' | 'failure' | 'unavailable';

export interface FakeDeviceAuthenticator extends DeviceAuthenticator {
  promptTitles: string[];
  /** Applies to all later prompts. The default is `success`. */
  setResult: (result: AuthenticationResult) => void;
}

export function createFakeDeviceAuthenticator(): FakeDeviceAuthenticator {
  const promptTitles: string[] = [];
  let result: AuthenticationResult = 'success';
  return {
    isAvailable: makeAsync(() => result !== 'unavailable'),
    authenticateUser: makeAsync(({ title }) => {
      promptTitles.push(title);
      return result === 'success';
    }),
    promptTitles,
    setResult(value) {
      result = value;
    },
  };
}
