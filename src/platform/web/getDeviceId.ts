import { v4 as createUuid } from 'uuid';

const DEVICE_ID_KEY = 'deviceId';

export async function getDeviceId(): Promise<string> {
  const deviceId = localStorage.getItem(DEVICE_ID_KEY) ?? createUuid();
  localStorage.setItem(DEVICE_ID_KEY, deviceId);
  return deviceId;
}
