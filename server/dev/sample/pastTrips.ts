export interface ChatMessage {
  senderRole: 'explorer' | 'guide';
  body: string;
}

export interface CompletedOutcome {
  status: 'completed';
  driveMinutes: number;
  durationMinutes: number;
  rating?: { stars: number; comment?: string };
  tipCents?: number;
}

export interface CancelledOutcome {
  status: 'cancelled';
  /** From the last chat message to the cancellation. */
  delayMinutes: number;
  expectedFeeCents: number;
}

export interface PastTrip {
  /** 0 is the latest morning before the load, whose trip can still be tipped. */
  ageDays: number;
  /** From 15:00 UTC, which is morning in the launch region, to the request. */
  offsetMinutes: number;
  placeSourceId: string;
  request: { requestedGuideId: string; activity: string; groupSize: number; notes?: string };
  messages: ChatMessage[];
  outcome: CompletedOutcome | CancelledOutcome;
}

/** The returning explorer's trips, oldest first. */
export const PAST_TRIPS: PastTrip[] = [
  {
    ageDays: 45,
    offsetMinutes: 48,
    placeSourceId: 'martin-lake-boat-ramp',
    request: { requestedGuideId: 'rosa-a', activity: 'kayaking', groupSize: 3 },
    messages: [],
    outcome: { status: 'completed', driveMinutes: 9, durationMinutes: 112, rating: { stars: 4 } },
  },
  {
    ageDays: 31,
    offsetMinutes: 5,
    placeSourceId: 'west-spanish-peak-trail',
    request: { requestedGuideId: 'grace-l', activity: 'hiking', groupSize: 2 },
    messages: [
      { senderRole: 'guide', body: 'Leaving Cuchara now. It’s windy up high, so bring a shell.' },
      { senderRole: 'explorer', body: 'Packed. We’re parked at the top of Cordova Pass.' },
    ],
    outcome: {
      status: 'completed',
      driveMinutes: 24,
      durationMinutes: 295,
      rating: { stars: 5, comment: 'Grace got us up the scree and made the geology fun.' },
      tipCents: 4000,
    },
  },
  {
    ageDays: 18,
    offsetMinutes: 95,
    placeSourceId: 'mosca-pass-trail',
    request: { requestedGuideId: 'priya-n', activity: 'trail_running', groupSize: 1 },
    messages: [
      { senderRole: 'explorer', body: 'I have a flat tire and may have to cancel. Sorry!' },
      { senderRole: 'guide', body: 'No worries. The pass will be there next week.' },
    ],
    outcome: { status: 'cancelled', delayMinutes: 6, expectedFeeCents: 1250 },
  },
  {
    ageDays: 9,
    offsetMinutes: 70,
    placeSourceId: 'zapata-falls-trail',
    request: {
      requestedGuideId: 'maya-r',
      activity: 'hiking',
      groupSize: 1,
      notes: 'First visit. I’d like time for photos in the gorge.',
    },
    messages: [
      { senderRole: 'guide', body: 'Hi Alex! I’m a few switchbacks below you, in a green pickup.' },
      { senderRole: 'explorer', body: 'Great, I’m by the trailhead sign. Will my feet get wet?' },
      { senderRole: 'guide', body: 'The last bit is in the creek. I have spare poles and spikes.' },
      { senderRole: 'explorer', body: 'Perfect, see you soon.' },
    ],
    outcome: {
      status: 'completed',
      driveMinutes: 2,
      durationMinutes: 70,
      rating: { stars: 5, comment: 'Maya knew exactly where to step.' },
      tipCents: 1500,
    },
  },
  {
    ageDays: 4,
    offsetMinutes: 22,
    placeSourceId: 'blanca-wetlands-trail',
    request: { requestedGuideId: 'sam-w', activity: 'nature_wildlife', groupSize: 2 },
    messages: [],
    outcome: { status: 'cancelled', delayMinutes: 2, expectedFeeCents: 0 },
  },
  {
    ageDays: 0,
    offsetMinutes: 12,
    placeSourceId: 'high-dune-trail',
    request: { requestedGuideId: 'daniel-o', activity: 'hiking', groupSize: 2 },
    messages: [
      { senderRole: 'explorer', body: 'We’re in the dunes lot, next to the rinse showers.' },
      { senderRole: 'guide', body: 'Almost there. Closed shoes are best on the sand.' },
    ],
    outcome: { status: 'completed', driveMinutes: 2, durationMinutes: 128 },
  },
];
