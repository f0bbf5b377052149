import type { Unsubscribe } from '../src/services/common';
import type { NetworkService } from '../src/services/network';
import type { LocalNotification, PushGateway } from '../src/services/notifications';
import { SECOND_MS } from '../src/utils/duration';

const POLL_INTERVAL_MS = 3 * SECOND_MS;

type MessageListener = (message: LocalNotification) => void;

/** Stands in for a push vendor by polling the development server, so only while the app runs. */
export class FakePushGateway implements PushGateway {
  private userId: string | null = null;

  constructor(
    private readonly apiUrl: string,
    private readonly network: Pick<NetworkService, 'fetch'>,
  ) {}

  async register(userId: string): Promise<void> {
    this.userId = userId;
  }

  /** Supports one listener at a time, because a poll removes the messages from the server. */
  onMessage(listener: MessageListener): Unsubscribe {
    const controller = new AbortController();
    // A poll fails while offline, and the server keeps the messages for a later one.
    const intervalId = setInterval(
      () => Promise.allSettled([this.pollMessages(listener, controller.signal)]),
      POLL_INTERVAL_MS,
    );
    return () => {
      clearInterval(intervalId);
      controller.abort();
    };
  }

  private async pollMessages(listener: MessageListener, signal: AbortSignal): Promise<void> {
    if (this.userId === null) {
      return;
    }
    const request = new Request(`${this.apiUrl}/dev/push/${this.userId}/drain`, { method: 'POST' });
    const response = await this.network.fetch(request, { signal });
    const { items }: { items: LocalNotification[] } = await response.json();
    items.forEach((message) => listener(message));
  }
}
