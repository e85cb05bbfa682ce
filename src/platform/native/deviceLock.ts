import * as Keychain from 'react-native-keychain';
import type { AuthenticationPrompt, DeviceLock } from '../types/privacy';

/** Holds no secret, because enrolling new biometrics can destroy an item with access control. */
const GUARDED_ITEM = {
  service: 'app.marksheaf.lock',
  accessControl: Keychain.ACCESS_CONTROL.BIOMETRY_ANY_OR_DEVICE_PASSCODE,
};

async function readGuardedItem(authenticationPrompt: AuthenticationPrompt): Promise<boolean> {
  const options = { ...GUARDED_ITEM, authenticationPrompt };
  if (!(await Keychain.hasGenericPassword(GUARDED_ITEM))) {
    await Keychain.setGenericPassword('lock', 'lock', {
      ...options,
      accessible: Keychain.ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
      storage: Keychain.STORAGE_TYPE.AES_GCM,
    });
  }
  return (await Keychain.getGenericPassword(options)) !== false;
}

export const keychainDeviceLock: DeviceLock = {
  isAvailable: async () =>
    (await Keychain.isPasscodeAuthAvailable()) ||
    (await Keychain.getSupportedBiometryType()) !== null,
  async authenticateUser(prompt) {
    try {
      return await readGuardedItem(prompt);
    } catch {
      // The item may have been invalidated. The next attempt creates it again.
      await Keychain.resetGenericPassword(GUARDED_ITEM);
      return false;
    }
  },
};
