import type { Unsubscribe } from '../services/common';
import type { KeyValueStorage } from '../services/storage';
import { readJson } from './storageKeys';

export interface QueueItem {
  clientId: string;
}

/** An ordered list that survives restarts. `useQueueDelivery` sends its items. */
export class PersistentQueue<Item extends QueueItem> {
  private items: Item[] = [];
  private readonly listeners = new Set<() => void>();
  /** Settles after the initial read and every change made so far. It never rejects. */
  private storageOperations: Promise<unknown>;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly storageKey: string,
  ) {
    const initialRead = readJson<Item[]>(storage, storageKey).then((items) =>
      this.publishItems(items ?? []),
    );
    this.storageOperations = Promise.allSettled([initialRead]);
  }

  getItems = (): Item[] => this.items;

  subscribe = (listener: () => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  addItem(item: Item): Promise<void> {
    return this.changeItems((items) => [...items, item]);
  }

  updateItem(clientId: string, changes: Partial<Item>): Promise<void> {
    return this.changeItems((items) =>
      items.map((item) => (item.clientId === clientId ? { ...item, ...changes } : item)),
    );
  }

  removeItem(clientId: string): Promise<void> {
    return this.changeItems((items) => items.filter((item) => item.clientId !== clientId));
  }

  /** Rejects when the write fails. The change then still applies until the app restarts. */
  changeItems(transformItems: (items: Item[]) => Item[]): Promise<void> {
    const change = this.storageOperations.then(() => {
      this.publishItems(transformItems(this.items));
      return this.storage.setItem(this.storageKey, JSON.stringify(this.items));
    });
    this.storageOperations = Promise.allSettled([change]);
    return change;
  }

  /** Also waits for changes that are made in the meantime. */
  async waitForStorage(): Promise<void> {
    let awaitedOperations;
    while (awaitedOperations !== this.storageOperations) {
      awaitedOperations = this.storageOperations;
      await awaitedOperations;
    }
  }

  private publishItems(items: Item[]): void {
    this.items = items;
    this.listeners.forEach((listener) => listener());
  }
}

const queuesByStorage = new WeakMap<KeyValueStorage, Map<string, unknown>>();

/** Gives every caller the same queue for `storageKey`, whose items must all have type `Item`. */
export function getQueue<Item extends QueueItem>(
  storage: KeyValueStorage,
  storageKey: string,
): PersistentQueue<Item> {
  const queues = queuesByStorage.get(storage) ?? new Map<string, unknown>();
  const queue = queues.get(storageKey) ?? new PersistentQueue<Item>(storage, storageKey);
  queuesByStorage.set(storage, queues.set(storageKey, queue));
  return queue as PersistentQueue<Item>;
}

/** Drops the in-memory queue of `storageKey`, if there is one. */
export function unloadQueue(storage: KeyValueStorage, storageKey: string): void {
  queuesByStorage.get(storage)?.delete(storageKey);
}
