import type { TripStatus } from './status.js';

interface Transition {
  from: readonly TripStatus[];
  to: TripStatus;
}

/** The trip state machine. Every status change goes through this table. */
const TRANSITIONS = {
  start_matching: { from: ['requested', 'scheduled'], to: 'matching' },
  expire_matching: { from: ['matching'], to: 'no_match' },
  accept: { from: ['matching'], to: 'accepted' },
  withdraw: { from: ['accepted', 'guide_en_route', 'arrived'], to: 'matching' },
  depart: { from: ['accepted'], to: 'guide_en_route' },
  arrive: { from: ['guide_en_route'], to: 'arrived' },
  expire_arrival: { from: ['arrived'], to: 'cancelled' },
  start: { from: ['arrived'], to: 'in_progress' },
  complete: { from: ['in_progress'], to: 'completed' },
  cancel: {
    from: ['scheduled', 'requested', 'matching', 'accepted', 'guide_en_route'],
    to: 'cancelled',
  },
} satisfies Record<string, Transition>;

export type TripAction = keyof typeof TRANSITIONS;

/** Returns the status that `action` leads to, or null when `status` does not allow it. */
export function getNextStatus(status: TripStatus, action: TripAction): TripStatus | null {
  const { from, to }: Transition = TRANSITIONS[action];
  return from.includes(status) ? to : null;
}
