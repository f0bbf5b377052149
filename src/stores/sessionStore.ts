import { create } from 'zustand';
import type { Credentials, User } from '../lib/account';

export interface Session {
  /** Null once the server has refused it. The emergency token and unsent items stay usable. */
  token: string | null;
  emergencyToken: string;
  user: User;
  hasSkippedCard: boolean;
  /** A deletion request got no response, so a refused token means that it succeeded. */
  isDeletionUnconfirmed?: boolean;
}

export const useSessionStore = create<{ session: Session | null }>(() => ({ session: null }));

function updateSession(changes: Partial<Session>): void {
  useSessionStore.setState(({ session }) => ({ session: session && { ...session, ...changes } }));
}

export function getSessionToken(): string | null {
  return useSessionStore.getState().session?.token ?? null;
}

/** Returns false once `userId` has signed out. An expired session still belongs to its user. */
export function isSessionUser(userId: string): boolean {
  return useSessionStore.getState().session?.user.id === userId;
}

export function startSession(credentials: Credentials): void {
  useSessionStore.setState({ session: { ...credentials, hasSkippedCard: false } });
}

/** Ignores a late response that belongs to an earlier user. */
export function setSessionUser(user: User): void {
  if (isSessionUser(user.id)) {
    updateSession({ user });
  }
}

export function skipCardStep(): void {
  updateSession({ hasSkippedCard: true });
}

export function expireSession(): void {
  if (useSessionStore.getState().session?.isDeletionUnconfirmed) {
    endSession();
  } else {
    updateSession({ token: null });
  }
}

export function markDeletionUnconfirmed(): void {
  // The socket can report the revoked token before the request times out.
  if (getSessionToken() === null) {
    endSession();
  } else {
    updateSession({ isDeletionUnconfirmed: true });
  }
}

export function endSession(): void {
  useSessionStore.setState({ session: null });
}

export type SessionStage = 'signedOut' | 'needsDetails' | 'needsCard' | 'ready';

function getSessionStage(session: Session | null): SessionStage {
  if (!session?.token) {
    return 'signedOut';
  }
  const { name, phone, birthDate, cardLast4 } = session.user;
  if (!name || !phone || !birthDate) {
    return 'needsDetails';
  }
  return cardLast4 || session.hasSkippedCard ? 'ready' : 'needsCard';
}

export function useSessionStage(): SessionStage {
  return useSessionStore(({ session }) => getSessionStage(session));
}
