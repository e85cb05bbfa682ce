/** One account's choices on one device. Each is off until the instructor turns it on. */
export interface DeviceSettings {
  isAppLockEnabled: boolean;
  remindsOnExamDay: boolean;
  sendsCrashReports: boolean;
}

export const DEFAULT_DEVICE_SETTINGS: DeviceSettings = {
  isAppLockEnabled: false,
  remindsOnExamDay: false,
  sendsCrashReports: false,
};
