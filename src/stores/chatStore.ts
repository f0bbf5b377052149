import { create } from 'zustand';

interface ChatState {
  draftsByTripId: Record<string, string>;
  /** The `sequence` of the last message that the explorer has seen. */
  readSequencesByTripId: Record<string, number>;
}

export const useChatStore = create<ChatState>(() => ({
  draftsByTripId: {},
  readSequencesByTripId: {},
}));

export function getDraft(tripId: string): string {
  return useChatStore.getState().draftsByTripId[tripId] ?? '';
}

export function useDraft(tripId: string): string {
  return useChatStore(({ draftsByTripId }) => draftsByTripId[tripId] ?? '');
}

export function setDraft(tripId: string, draft: string): void {
  useChatStore.setState(({ draftsByTripId }) => ({
    draftsByTripId: { ...draftsByTripId, [tripId]: draft },
  }));
}

export function setReadSequence(tripId: string, sequence: number): void {
  useChatStore.setState(({ readSequencesByTripId }) => ({
    readSequencesByTripId: { ...readSequencesByTripId, [tripId]: sequence },
  }));
}
