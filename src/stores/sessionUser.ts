import { useSessionStore } from './sessionStore';

/** Returns false once `userId` has signed out. An expired session still belongs to its user. */
export function isSessionUser(userId: string): boolean {
  return useSessionStore.getState().session?.user.id === userId;
}
