import type { Recognition } from '@/schemas/recognition';
import type { Photo } from './photo';

export interface DeviceReading extends Recognition {
  /** Probably another script, read as Latin look-alikes. */
  doubtful: boolean;
}

export interface DeviceReader {
  reads(source: string): boolean;
  read(photo: Photo, source: string, signal: AbortSignal): Promise<DeviceReading>;
}
