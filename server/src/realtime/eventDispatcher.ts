import type { Dependencies } from '../dependencies.js';
import { sendPushNotification } from '../modules/notifications/service.js';
import type { Connection } from './connection.js';
import type { ConnectionRegistry } from './connectionRegistry.js';
import { createExplorerFrames, createPartnerFrames } from './eventFrames.js';
import type { ContentEvent, TripEvent } from './events.js';
import type { KeyedQueue } from './keyedQueue.js';

/** Turns events into frames for this instance's sockets, in commit order within each trip. */
export class EventDispatcher {
  private readonly lastQueuedTripEvents = new Map<string, TripEvent>();

  constructor(
    private readonly dependencies: Dependencies,
    private readonly connections: ConnectionRegistry,
    private readonly queue: KeyedQueue,
  ) {}

  dispatchEvent(event: ContentEvent): void {
    // Most events are locations for the sockets of other instances.
    if (event.type === 'location' && this.connections.listByOwner(event.userId).length === 0) {
      return;
    }
    if (event.type === 'trip') {
      this.lastQueuedTripEvents.set(event.tripId, event);
    }
    const queueKey = 'alertId' in event ? event.alertId : event.tripId;
    this.queue.enqueue(queueKey, () => this.deliverEvent(event));
    if (event.type === 'trip' || event.type === 'message') {
      // A key of its own, so that a slow push gateway delays no frame.
      this.queue.enqueue(`push:${queueKey}`, () => sendPushNotification(this.dependencies, event));
    }
  }

  private async deliverEvent(event: ContentEvent): Promise<void> {
    if (event.type === 'trip') {
      if (this.lastQueuedTripEvents.get(event.tripId) === event) {
        this.lastQueuedTripEvents.delete(event.tripId);
      } else if (!event.notificationReason) {
        // A frame carries the trip's current state, which the later event also reads.
        return;
      }
    }
    const userId = 'userId' in event ? event.userId : null;
    await Promise.all([
      this.sendFrames(
        userId ? this.connections.listByOwner(userId) : [],
        createExplorerFrames,
        event,
      ),
      this.sendFrames(this.connections.listPartners(), createPartnerFrames, event),
    ]);
  }

  private async sendFrames(
    recipients: Connection[],
    createFrames: typeof createExplorerFrames | typeof createPartnerFrames,
    event: ContentEvent,
  ): Promise<void> {
    if (recipients.length === 0) {
      return;
    }
    try {
      for (const frame of await createFrames(this.dependencies, event)) {
        recipients.forEach((connection) => connection.send(frame));
      }
    } catch (error) {
      // A client refetches when it reconnects, which recovers the lost event.
      recipients.forEach((connection) => connection.close('unavailable'));
      throw error;
    }
  }
}
