export interface CrashReporter {
  setCollectionEnabled(isEnabled: boolean): Promise<void>;
  /** Reports the type and stack of `error` but never its message, which can quote user data. */
  reportError(error: unknown): void;
}

export interface AuthenticationPrompt {
  title: string;
  cancel: string;
}

/** The device's biometrics or passcode. */
export interface DeviceLock {
  /** False when the device has neither. */
  isAvailable(): Promise<boolean>;
  /** Resolves false when the user cancels or is not recognised. */
  authenticateUser(prompt: AuthenticationPrompt): Promise<boolean>;
}
