import type { DatabaseTransaction } from '../../db/database.js';
import type { Dependencies } from '../../dependencies.js';
import { createValidationError, type FieldError, ProblemError } from '../../http/problem.js';
import { createTripEvent, publishEvents } from '../../realtime/events.js';
import { UNKNOWN_REFERRAL_CODE_MESSAGE } from '../guides/service.js';
import { startMatching } from '../matching/service.js';
import { isPaymentBlocked } from '../payments/charges.js';
import { lockUser } from '../users/queries.js';
import type { UserRow } from '../users/tables.js';
import { countScheduledTrips, findTripRow, hasActiveTrip, insertTrip } from './queries.js';
import type { TripRequest } from './requestSchemas.js';
import { calculateMatchingStart, isSchedulable, MAX_SCHEDULED_TRIP_COUNT } from './schedule.js';
import type { TripRow } from './tables.js';
import { type ResolvedTripForm, resolveTripForm } from './tripForm.js';

function assertFieldsValid(request: TripRequest, form: ResolvedTripForm, now: Date): void {
  const errors: FieldError[] = [];
  if (request.scheduledFor && !isSchedulable(request.scheduledFor, now)) {
    errors.push({
      field: 'scheduledFor',
      message: `must be 1 to 72 hours after ${now.toISOString()}`,
      userMessage: 'Choose a start time between 1 and 72 hours from now.',
    });
  }
  if (request.referralCode && !form.referralGuide) {
    errors.push({
      field: 'referralCode',
      message: `must belong to a guide, received ${request.referralCode}`,
      userMessage: UNKNOWN_REFERRAL_CODE_MESSAGE,
    });
  }
  if (request.requestedGuideId && !form.requestedGuide) {
    errors.push({
      field: 'requestedGuideId',
      message: `must identify a guide, received ${request.requestedGuideId}`,
    });
  }
  if (errors.length > 0) {
    throw createValidationError(errors);
  }
}

async function assertAccountReady(transaction: DatabaseTransaction, user: UserRow): Promise<void> {
  if (!user.paymentMethodId) {
    throw new ProblemError(402, 'card_required', 'the user has no payment method', {
      userMessage: 'Add a card to request a guide.',
    });
  }
  if (!user.name || !user.phone || !user.birthDate) {
    throw new ProblemError(409, 'profile_incomplete', 'name, phone and birthDate must be set', {
      userMessage: 'Add your name, phone number and date of birth to request a guide.',
    });
  }
  if (await isPaymentBlocked(transaction, user.id)) {
    throw new ProblemError(402, 'payment_blocked', 'the user has a failed charge', {
      userMessage: 'Your last payment didn’t go through. Update your card to request a guide.',
    });
  }
}

async function assertWithinTripLimits(
  transaction: DatabaseTransaction,
  userId: string,
  { scheduledFor }: TripRequest,
): Promise<void> {
  if (!scheduledFor && (await hasActiveTrip(transaction, userId))) {
    throw new ProblemError(409, 'trip_active', 'the user already has an active trip', {
      userMessage: 'You already have a trip under way. Finish or cancel it first.',
    });
  }
  if (
    scheduledFor &&
    (await countScheduledTrips(transaction, userId)) >= MAX_SCHEDULED_TRIP_COUNT
  ) {
    throw new ProblemError(
      409,
      'scheduled_trip_limit',
      `the user already has ${MAX_SCHEDULED_TRIP_COUNT} scheduled trips`,
      {
        userMessage: `You can have up to ${MAX_SCHEDULED_TRIP_COUNT} upcoming trips.`,
      },
    );
  }
}

/** Creates a trip, and the first offer of a Now trip. A repeated `clientId` returns the same trip. */
export function createTrip(
  { db, clock }: Dependencies,
  userId: string,
  request: TripRequest,
): Promise<TripRow> {
  return db.transaction().execute(async (transaction) => {
    // The user's lock serializes their requests, so the checks below hold until the commit.
    const user = await lockUser(transaction, userId);
    const { clientId, scheduledFor } = request;
    const existingTrip = await findTripRow(transaction, { userId, clientId });
    if (existingTrip) {
      return existingTrip;
    }

    const now = clock.now();
    const form = await resolveTripForm(transaction, userId, request);
    assertFieldsValid(request, form, now);
    await assertAccountReady(transaction, user);
    await assertWithinTripLimits(transaction, userId, request);

    const { placeLocation, ...criteria } = form.criteria;
    const trip = await insertTrip(transaction, {
      ...criteria,
      clientId,
      status: scheduledFor ? 'scheduled' : 'requested',
      placeId: request.placeId,
      placeLat: form.placePosition.lat,
      placeLon: form.placePosition.lon,
      groupSize: request.groupSize,
      scheduledFor,
      referralCode: request.referralCode || null,
      acceptHigherTier: request.acceptHigherTier,
      notes: request.notes || null,
      nextDeadlineAt: scheduledFor && calculateMatchingStart(scheduledFor),
      createdAt: now,
    });
    if (scheduledFor) {
      await publishEvents(transaction, [createTripEvent(null, trip)]);
      return trip;
    }
    return startMatching(transaction, trip, 'start_matching', now);
  });
}
