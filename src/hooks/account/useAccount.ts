import { useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { deleteUser, fetchUser, revokeToken } from '../../lib/account';
import { NetworkError } from '../../lib/apiErrors';
import { showToast } from '../../lib/toast';
import {
  endSession,
  getSessionToken,
  markDeletionUnconfirmed,
  setSessionUser,
} from '../../stores/sessionStore';
import { useApi } from '../useApi';

export const USER_QUERY_KEY = ['user'];

/** Picks up changes made elsewhere, such as a new tier. Mount it once. */
export function useUserRefresh(): void {
  const api = useApi();
  const { data: user } = useQuery({
    queryKey: USER_QUERY_KEY,
    queryFn: () => fetchUser(api),
    // The session store holds the user; a cached copy would overwrite it on the next mount.
    gcTime: 0,
  });
  useEffect(() => {
    if (user) {
      setSessionUser(user);
    }
  }, [user]);
}

/** Signs out at once, offline too. A token that cannot be revoked is erased and later expires. */
export function useSignOut(): () => void {
  const api = useApi();
  return () => {
    const token = getSessionToken();
    endSession();
    if (token) {
      void Promise.allSettled([revokeToken(api, token)]);
    }
  };
}

export function useDeleteAccount(): UseMutationResult<void, Error, void> {
  const api = useApi();
  return useMutation({
    mutationFn: () => deleteUser(api),
    onSuccess() {
      endSession();
      showToast('Your account has been deleted.');
    },
    onError(error) {
      if (error instanceof NetworkError) {
        markDeletionUnconfirmed();
      }
    },
  });
}
