import {
  onlineManager,
  useMutation,
  useMutationState,
  useQueryClient,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import type { ApiClient } from '../lib/apiClient';
import { getErrorMessage } from '../lib/apiErrors';
import { showToast } from '../lib/toast';
import { isSessionUser } from '../stores/sessionStore';
import { useApi } from './useApi';
import { useUser } from './useUser';

/** An item that a heart adds to a list: a saved place or a favorite guide. */
interface Bookmark {
  id: string;
  name: string;
}

export interface BookmarkList {
  queryKey: string[];
  offlineMessage: string;
  sendChange(api: ApiClient, itemId: string, isSaved: boolean): Promise<void>;
}

export interface BookmarkChange<Item> {
  item: Item;
  isSaved: boolean;
}

/** Keeps the server's order, which is newest first. */
function applyChange<Item extends Bookmark>(
  items: Item[],
  { item, isSaved }: BookmarkChange<Item>,
): Item[] {
  const otherItems = items.filter(({ id }) => id !== item.id);
  return isSaved ? [item, ...otherItems] : otherItems;
}

/** Returns `serverItems` with the pending changes applied, so a failed change rolls back. */
export function useOptimisticBookmarks<Item extends Bookmark>(
  { queryKey }: BookmarkList,
  serverItems: Item[] | undefined,
): Item[] | undefined {
  const pendingChanges = useMutationState({
    filters: { mutationKey: queryKey, status: 'pending' },
    select: ({ state }) => state.variables as BookmarkChange<Item>,
  });
  return useMemo(
    () =>
      pendingChanges.length === 0
        ? serverItems
        : pendingChanges.reduce<Item[]>(applyChange, serverItems ?? []),
    [serverItems, pendingChanges],
  );
}

/** Returns a function that saves or removes an item, and offers Undo for a removal. */
export function useChangeBookmark<Item extends Bookmark>({
  queryKey,
  offlineMessage,
  sendChange,
}: BookmarkList): (change: BookmarkChange<Item>) => void {
  const api = useApi();
  const queryClient = useQueryClient();
  const userId = useUser().id;
  const { mutate } = useMutation({
    mutationKey: queryKey,
    // Changes reach the server in the order of the taps.
    scope: { id: queryKey.join() },
    mutationFn: ({ item, isSaved }: BookmarkChange<Item>) => sendChange(api, item.id, isSaved),
    async onSuccess(_result, change) {
      // A response that outlives sign-out must not change the next user's list.
      if (!isSessionUser(userId)) {
        return;
      }
      const state = queryClient.getQueryState(queryKey);
      // A list that is still loading may predate the change.
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData<Item[]>(queryKey, (items) => items && applyChange(items, change));
      if (state?.status !== 'success' || state.fetchStatus !== 'idle') {
        await queryClient.invalidateQueries({ queryKey });
      }
    },
    onError(error, { item, isSaved }) {
      showToast(`${item.name} wasn’t ${isSaved ? 'saved' : 'removed'}. ${getErrorMessage(error)}`);
      // The server may have applied a change whose response was lost.
      void queryClient.invalidateQueries({ queryKey });
    },
  });

  return function changeBookmark({ item, isSaved }): void {
    if (!onlineManager.isOnline()) {
      showToast(offlineMessage);
      return;
    }
    mutate({ item, isSaved });
    if (!isSaved) {
      const onPress = (): void => changeBookmark({ item, isSaved: true });
      showToast(`Removed ${item.name}`, { label: 'Undo', onPress });
    }
  };
}
