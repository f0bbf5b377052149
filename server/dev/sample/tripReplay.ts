import { randomUUID } from 'node:crypto';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/clock.js';
import type { Page } from '../../src/http/pagination.js';
import { runJobsOnce } from '../../src/jobs.js';
import type { Offer } from '../../src/modules/matching/schemas.js';
import { paymentJobs } from '../../src/modules/payments/jobs.js';
import type { Trip } from '../../src/modules/trips/schemas.js';
import type { ApiClient } from '../apiClient.js';
import { getPlaceId } from './catalog.js';
import type { SampleContext } from './context.js';
import type { CancelledOutcome, ChatMessage, CompletedOutcome, PastTrip } from './pastTrips.js';

/** A trip's day starts at the first UTC hour, and everything in it has happened by the second. */
const START_HOUR_UTC = 15;
const END_HOUR_UTC = 21;

interface ReplayContext extends SampleContext {
  explorerClient: ApiClient;
}

function calculateRequestTime(loadedAt: Date, { ageDays, offsetMinutes }: PastTrip): Date {
  const latestDayIndex = Math.floor((loadedAt.getTime() - END_HOUR_UTC * HOUR_MS) / DAY_MS);
  const dayStartMs = (latestDayIndex - ageDays) * DAY_MS + START_HOUR_UTC * HOUR_MS;
  return new Date(dayStartMs + offsetMinutes * MINUTE_MS);
}

async function requestTrip(context: ReplayContext, pastTrip: PastTrip): Promise<Trip> {
  context.clock.setTime(calculateRequestTime(context.loadedAt, pastTrip));
  return context.explorerClient.send<Trip>('POST', '/trips', {
    ...pastTrip.request,
    clientId: randomUUID(),
    placeId: await getPlaceId(context.db, pastTrip.placeSourceId),
  });
}

async function acceptOffer({ clock, partnerClient }: ReplayContext, tripId: string): Promise<void> {
  clock.advanceMinutes(0.5);
  const { items } = await partnerClient.send<Page<Offer>>('GET', `/offers?tripId=${tripId}`);
  const [offer] = items;
  if (!offer) {
    throw new Error(`sample trip ${tripId} has no pending offer`);
  }
  await partnerClient.send('POST', `/offers/${offer.id}/accept`);
}

async function reportStatus(
  context: ReplayContext,
  tripId: string,
  status: Trip['status'],
): Promise<void> {
  await context.partnerClient.send('POST', `/trips/${tripId}/status`, { status });
}

async function sendMessage(
  context: ReplayContext,
  tripId: string,
  { senderRole, body }: ChatMessage,
): Promise<void> {
  const client = senderRole === 'guide' ? context.partnerClient : context.explorerClient;
  context.clock.advanceMinutes(0.5);
  await client.send('POST', `/trips/${tripId}/messages`, { clientId: randomUUID(), body });
}

async function completeTrip(
  context: ReplayContext,
  tripId: string,
  outcome: CompletedOutcome,
): Promise<void> {
  const { clock, explorerClient } = context;
  clock.advanceMinutes(outcome.driveMinutes);
  await reportStatus(context, tripId, 'arrived');
  clock.advanceMinutes(4);
  await reportStatus(context, tripId, 'in_progress');
  clock.advanceMinutes(outcome.durationMinutes);
  await reportStatus(context, tripId, 'completed');

  if (outcome.rating) {
    await explorerClient.send('POST', '/ratings', { tripId, ...outcome.rating });
  }
  if (outcome.tipCents) {
    const tip = { clientId: randomUUID(), amountCents: outcome.tipCents };
    await explorerClient.send('POST', `/trips/${tripId}/tip`, tip);
  }
}

async function cancelTrip(
  context: ReplayContext,
  tripId: string,
  { delayMinutes, expectedFeeCents }: CancelledOutcome,
): Promise<void> {
  context.clock.advanceMinutes(delayMinutes);
  await context.explorerClient.send('POST', `/trips/${tripId}/cancel`, { expectedFeeCents });
}

/** Takes one trip through the API as both the explorer and the guide, and sends its charges. */
export async function replayTrip(context: ReplayContext, pastTrip: PastTrip): Promise<void> {
  const { id: tripId } = await requestTrip(context, pastTrip);
  await acceptOffer(context, tripId);
  await reportStatus(context, tripId, 'guide_en_route');
  for (const message of pastTrip.messages) {
    await sendMessage(context, tripId, message);
  }
  if (pastTrip.outcome.status === 'completed') {
    await completeTrip(context, tripId, pastTrip.outcome);
  } else {
    await cancelTrip(context, tripId, pastTrip.outcome);
  }
  await runJobsOnce(context, paymentJobs);
}
