import { useState } from 'react';
import type { User } from '../lib/account';
import { useSessionStore } from '../stores/sessionStore';

/** Returns the signed-in user. A screen keeps its initial user while it animates out on sign-out. */
export function useUser(): User {
  const currentUser = useSessionStore(({ session }) => session?.user);
  const [initialUser] = useState(currentUser);
  const user = currentUser ?? initialUser;
  if (!user) {
    throw new Error('useUser requires a session');
  }
  return user;
}
