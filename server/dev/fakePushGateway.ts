import type { PushGateway } from '../src/gateways/pushGateway.js';
import { createRouter } from '../src/http/router.js';
import type { TripNotification } from '../src/modules/notifications/schemas.js';

const MAX_PENDING_COUNT = 100;

/** Holds each user's notifications until the app's fake collects them. */
export class FakePushGateway implements PushGateway {
  private readonly pendingByUserId = new Map<string, TripNotification[]>();

  /** Development routes, mounted at the root. */
  readonly router = createRouter();

  constructor() {
    this.router.post('/dev/push/:userId/drain', (c) =>
      c.json({ items: this.drainNotifications(c.req.param('userId')) }),
    );
  }

  async send(userId: string, notification: TripNotification): Promise<void> {
    const pending = this.pendingByUserId.get(userId) ?? [];
    this.pendingByUserId.set(userId, [...pending, notification].slice(-MAX_PENDING_COUNT));
  }

  /** Returns the user's pending notifications, oldest first, and removes them. */
  drainNotifications(userId: string): TripNotification[] {
    const pending = this.pendingByUserId.get(userId) ?? [];
    this.pendingByUserId.delete(userId);
    return pending;
  }
}
