import type { Clock } from '../src/clock.js';
import type { DevDatabase } from './devTables.js';

/** The system clock plus an offset that is stored in the database. */
export class DevClock implements Clock {
  private offsetMs = 0;

  constructor(private readonly db: DevDatabase) {}

  now(): Date {
    return new Date(Date.now() + this.offsetMs);
  }

  async advanceTime(advanceMs: number): Promise<void> {
    await this.db.insertInto('dev.clockAdvances').values({ advanceMs }).execute();
    await this.loadOffset();
  }

  async loadOffset(): Promise<void> {
    const { totalMs } = await this.db
      .selectFrom('dev.clockAdvances')
      .select((eb) => eb.fn.sum<number | null>('advanceMs').as('totalMs'))
      .executeTakeFirstOrThrow();
    // A read that started before the latest advance must not move the clock back.
    this.offsetMs = Math.max(this.offsetMs, totalMs ?? 0);
  }
}
