import type { Trip, TripStatus } from './trips';

const STATUS_LABELS: Record<TripStatus, string> = {
  scheduled: 'Scheduled',
  requested: 'Finding a guide',
  matching: 'Finding a guide',
  accepted: 'Getting ready',
  guide_en_route: 'On the way',
  arrived: 'Arrived',
  in_progress: 'Under way',
  completed: 'Completed',
  cancelled: 'Cancelled',
  no_match: 'No guide available',
};

export function isTripEnded({ status }: Trip): boolean {
  return status === 'completed' || status === 'cancelled' || status === 'no_match';
}

export function isGuideTraveling({ status }: Trip): boolean {
  return status === 'accepted' || status === 'guide_en_route';
}

/** Returns a short label such as "On the way", for a badge or a subtitle. */
export function getStatusLabel({ status }: Trip): string {
  return STATUS_LABELS[status];
}

export function getGivenName({ name }: { name: string }): string {
  return name.split(/\s/)[0] ?? name;
}

/** Returns the status as a sentence, such as "Maya is on the way". */
export function getTripHeadline({ status, guide }: Trip): string {
  const guideName = guide ? getGivenName(guide) : 'Your guide';
  const headlines: Record<TripStatus, string> = {
    scheduled: 'Trip scheduled',
    requested: 'Finding your guide',
    matching: 'Finding your guide',
    accepted: `${guideName} is getting ready`,
    guide_en_route: `${guideName} is on the way`,
    arrived: `${guideName} has arrived`,
    in_progress: 'Your trip is under way',
    completed: 'Trip complete',
    cancelled: 'Trip cancelled',
    no_match: 'No guide available',
  };
  return headlines[status];
}
