import type { DeviceReader } from '../logic/device-reading';

export const deviceReader: DeviceReader | undefined = undefined;
