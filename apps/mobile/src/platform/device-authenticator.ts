/** Biometrics or the device passcode. */
export interface DeviceAuthenticator {
  isAvailable: () => Promise<boolean>;
  /** Resolves to `false` when the user cancels or fails the prompt. */
  authenticateUser: (prompt: { title: string; cancelLabel: string }) => Promise<boolean>;
}
