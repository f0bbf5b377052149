import { z } from '@hono/zod-openapi';

import { createListSchema } from '../../http/pagination.js';
import { problemSchema } from '../../http/problem.js';
import { instantSchema, uuidSchema } from '../../http/schemas.js';
import { guideSchema } from '../guides/schemas.js';
import { INELIGIBILITY_REASONS } from '../matching/eligibility.js';
import { placeSchema } from '../places/schemas.js';
import { ratingSchema } from '../ratings/schemas.js';
import { guideLocationSchema, routeGeometrySchema } from '../tracking/schemas.js';
import { CANCEL_REASONS, TRIP_STATUSES } from './status.js';

const tripStatusSchema = z.enum(TRIP_STATUSES).openapi('TripStatus');

const chargeStatusSchema = z
  .enum(['none', 'pending', 'succeeded', 'failed'])
  .openapi('ChargeStatus');

const fareBreakdownSchema = z
  .object({
    billedHours: z.number(),
    baseCents: z.int(),
    extraPersonCount: z.int(),
    groupSurchargePercent: z.int(),
    groupSurchargeCents: z.int(),
    totalCents: z.int(),
  })
  .openapi('FareBreakdown');

const runningFareSchema = z
  .object({
    fareCents: z.int(),
    nextStepAt: instantSchema.describe('The fare rises by a quarter hour after this instant.'),
  })
  .openapi('RunningFare');

export const tripSchema = z
  .object({
    id: uuidSchema,
    clientId: z.string(),
    userId: uuidSchema,
    version: z.int().describe('Increases with every change except a guide location.'),
    serverTime: instantSchema,
    status: tripStatusSchema,

    placeId: z.string(),
    place: placeSchema,
    activity: z.string(),
    groupSize: z.int(),
    scheduledFor: instantSchema.nullable(),
    referralCode: z.string().nullable(),
    requestedGuideId: z.string().nullable(),
    requestedGuide: z.union([guideSchema, z.null()]),
    acceptHigherTier: z.boolean(),
    maxRateCents: z.int().nullable(),
    notes: z.string().nullable(),

    searchRadiusMi: z.int(),
    matchingStartsAt: instantSchema.nullable().describe('Set while scheduled or matching.'),
    matchingExpiresAt: instantSchema.nullable().describe('Set while matching.'),
    offerIndex: z.int().nullable().describe('1 for the first offer. Null while none is pending.'),
    offerExpiresAt: instantSchema.nullable(),
    eligibleGuideCount: z
      .int()
      .nullable()
      .describe('While matching: the guides asked so far plus those who can still be asked.'),
    hasGuideWithdrawn: z.boolean().describe('When true, cancelling is always free.'),

    guideId: z.string().nullable(),
    guide: z.union([guideSchema, z.null()]),
    guideLocation: z.union([guideLocationSchema, z.null()]),
    routeGeometry: z.union([routeGeometrySchema, z.null()]),

    createdAt: instantSchema,
    acceptedAt: instantSchema.nullable(),
    departedAt: instantSchema.nullable(),
    arrivedAt: instantSchema.nullable(),
    startedAt: instantSchema.nullable(),
    endedAt: instantSchema.nullable(),
    cancelledAt: instantSchema.nullable(),

    canCancel: z.boolean(),
    freeCancelEndsAt: instantSchema.describe('The last instant without lateCancelFeeCents.'),
    lateCancelFeeCents: z.int().describe('0 while no guide is assigned, and after a withdrawal.'),
    cancelFeeCents: z.int().nullable().describe('The fee of a cancelled trip.'),
    cancelReason: z.union([z.enum(CANCEL_REASONS).openapi('CancelReason'), z.null()]),

    hourlyRateCents: z.int().nullable(),
    runningFare: z.union([runningFareSchema, z.null()]).describe('Set while in progress.'),
    fareCents: z.int().nullable(),
    fareBreakdown: z.union([fareBreakdownSchema, z.null()]),
    chargeStatus: chargeStatusSchema,
    chargedCard: z.object({ brand: z.string(), last4: z.string() }).nullable(),
    declineMessage: z.string().nullable(),

    rating: z.union([ratingSchema, z.null()]),
    tipStatus: chargeStatusSchema,
    tipCents: z.int().nullable(),
    tipDeclineMessage: z.string().nullable(),
    tipPresets: z.array(z.object({ percent: z.int(), amountCents: z.int() })),
    tipDeadlineAt: instantSchema
      .nullable()
      .describe('The last instant at which a tip is accepted.'),
  })
  .openapi('Trip');

export type Trip = z.infer<typeof tripSchema>;

export const tripListSchema = createListSchema(tripSchema).openapi('TripList');

export const partnerTripSchema = tripSchema
  .omit({
    place: true,
    guide: true,
    requestedGuide: true,
    chargedCard: true,
    declineMessage: true,
    tipDeclineMessage: true,
  })
  .extend({
    place: placeSchema.pick({ name: true, lat: true, lon: true, timeZone: true }),
    explorerName: z.string().nullable(),
    routeDriveSeconds: z.number().nullable().describe('The drive time of the whole route.'),
  })
  .openapi('PartnerTrip');

export type PartnerTrip = z.infer<typeof partnerTripSchema>;

export const partnerTripListSchema = createListSchema(partnerTripSchema).openapi('PartnerTripList');

const guideEligibilitySchema = z
  .object({
    guide: guideSchema,
    isEligible: z.boolean(),
    ineligibilityReason: z.union([
      z.enum(INELIGIBILITY_REASONS).openapi('IneligibilityReason'),
      z.null(),
    ]),
  })
  .openapi('GuideEligibility');

export type GuideEligibility = z.infer<typeof guideEligibilitySchema>;

export const tripEstimateSchema = z
  .object({
    serverTime: instantSchema,
    durationMinutes: z.int(),
    searchRadiusMi: z.int(),
    eligibleGuideCount: z.int(),
    minFareCents: z.int().nullable().describe('Null when no guide is eligible.'),
    maxFareCents: z.int().nullable(),
    higherTierGuideCount: z
      .int()
      .describe('The guides whom only acceptHigherTier or maxRateCents excludes.'),
    higherTierMinRateCents: z.int().nullable().describe('The lowest hourly rate among them.'),
    referralGuide: z
      .union([guideEligibilitySchema, z.null()])
      .describe('Null when referralCode is absent or unknown.'),
    requestedGuide: z.union([guideEligibilitySchema, z.null()]),
  })
  .openapi('TripEstimate');

export type TripEstimate = z.infer<typeof tripEstimateSchema>;

export const cancelProblemSchema = problemSchema
  .extend({ cancelFeeCents: z.int().optional().describe('Set for code cancel_fee_changed.') })
  .openapi('CancelProblem');
