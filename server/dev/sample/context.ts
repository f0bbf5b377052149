import { addMilliseconds, type Clock, MINUTE_MS } from '../../src/clock.js';
import type { Dependencies } from '../../src/dependencies.js';
import type { ApiClient } from '../apiClient.js';

/** A clock that the loader sets, so that the API records the sample's history in the past. */
export class ManualClock implements Clock {
  constructor(private currentTime: Date) {}

  now(): Date {
    return this.currentTime;
  }

  setTime(instant: Date): void {
    this.currentTime = instant;
  }

  advanceMinutes(minuteCount: number): void {
    this.currentTime = addMilliseconds(this.currentTime, minuteCount * MINUTE_MS);
  }
}

export interface SampleContext extends Dependencies {
  clock: ManualClock;
  /** The sample's dates are relative to this instant. */
  loadedAt: Date;
  apiUrl: string;
  partnerClient: ApiClient;
}
