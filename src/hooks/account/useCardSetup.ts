import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { confirmCardSetup, createCardSetup, type CardSetup, type User } from '../../lib/account';
import { showToast } from '../../lib/toast';
import { setSessionUser } from '../../stores/sessionStore';
import { formatCard } from '../../utils/money';
import { useApi } from '../useApi';

interface CardSetupState {
  setupQuery: UseQueryResult<CardSetup>;
  confirmation: UseMutationResult<User, Error, string>;
}

export function useCardSetup(onSaved?: () => void): CardSetupState {
  const api = useApi();
  const queryClient = useQueryClient();
  const setupQuery = useQuery({
    queryKey: ['cardSetup'],
    queryFn: () => createCardSetup(api),
    // A refetch would replace the form while the explorer types in it.
    staleTime: 'static',
    gcTime: 0,
  });
  const confirmation = useMutation({
    mutationFn: (setupId: string) => confirmCardSetup(api, setupId),
    onSuccess(user) {
      setSessionUser(user);
      // A new card retries the failed charges, which changes their trips.
      void queryClient.invalidateQueries();
      showToast(`${formatCard(user)} saved.`);
      onSaved?.();
    },
  });
  return { setupQuery, confirmation };
}
