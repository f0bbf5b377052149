import type { Connection } from './connection.js';

const PARTNER_KEY = 'partner';

export function getOwnerKey(connection: Connection): string {
  return connection.token?.userId ?? PARTNER_KEY;
}

/** The sockets of one instance, by owner. */
export class ConnectionRegistry {
  private readonly connectionsByOwner = new Map<string, Connection[]>();

  add(connection: Connection): void {
    const ownerKey = getOwnerKey(connection);
    this.connectionsByOwner.set(ownerKey, [...this.listByOwner(ownerKey), connection]);
  }

  remove(connection: Connection): void {
    const ownerKey = getOwnerKey(connection);
    const otherConnections = this.listByOwner(ownerKey).filter((other) => other !== connection);
    if (otherConnections.length > 0) {
      this.connectionsByOwner.set(ownerKey, otherConnections);
    } else {
      this.connectionsByOwner.delete(ownerKey);
    }
  }

  /** An explorer's `ownerKey` is the user ID. */
  listByOwner(ownerKey: string): Connection[] {
    return this.connectionsByOwner.get(ownerKey) ?? [];
  }

  listPartners(): Connection[] {
    return this.listByOwner(PARTNER_KEY);
  }

  listAll(): Connection[] {
    return [...this.connectionsByOwner.values()].flat();
  }
}
