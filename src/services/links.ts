import type { Coordinates } from '../utils/coordinates';

export interface Destination extends Coordinates {
  name: string;
}

/** Hands off to other apps. Each method rejects when the other app cannot be opened. */
export interface LinkService {
  openDialer(phoneNumber: string): Promise<void>;
  openDirections(destination: Destination): Promise<void>;
  openSettings(): Promise<void>;
}
