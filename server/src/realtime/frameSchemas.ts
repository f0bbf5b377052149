import { z } from '@hono/zod-openapi';

import { instantSchema, uuidSchema } from '../http/schemas.js';
import { messageInputSchema, messageSchema } from '../modules/chat/schemas.js';
import { alertSchema } from '../modules/emergency/schemas.js';
import { offerSchema } from '../modules/matching/schemas.js';
import { notificationSchema } from '../modules/notifications/schemas.js';
import { guideLocationSchema } from '../modules/tracking/schemas.js';
import { partnerTripSchema, tripSchema } from '../modules/trips/schemas.js';

const pingFrameSchema = z.object({ type: z.literal('ping') }).openapi('PingFrame');

export const clientFrameSchema = z.discriminatedUnion('type', [
  pingFrameSchema,
  z
    .object({ type: z.literal('chat.send'), tripId: uuidSchema, ...messageInputSchema.shape })
    .openapi('ChatSendFrame'),
]);

export const partnerClientFrameSchema = z.discriminatedUnion('type', [pingFrameSchema]);

const frameSchema = z.object({ tripId: uuidSchema.nullable(), serverTime: instantSchema });
const tripFrameSchema = frameSchema.extend({ tripId: uuidSchema });

const optionalNotificationSchema = z
  .union([notificationSchema, z.null()])
  .describe('What the phone shows for this event, if anything.');

const pongFrameSchema = frameSchema.extend({ type: z.literal('pong') }).openapi('PongFrame');

const errorFrameSchema = frameSchema
  .extend({
    type: z.literal('error'),
    code: z.string().describe('validation_failed, not_found or chat_closed. A retry fails again.'),
    detail: z.string(),
    clientId: z.string().nullable().describe('From the refused frame.'),
  })
  .openapi('ErrorFrame');

export const serverFrameSchema = z.discriminatedUnion('type', [
  tripFrameSchema
    .extend({
      type: z.literal('trip.status'),
      trip: tripSchema,
      notification: optionalNotificationSchema,
    })
    .openapi('TripStatusFrame'),
  tripFrameSchema
    .extend({ type: z.literal('guide.location'), ...guideLocationSchema.shape })
    .openapi('GuideLocationFrame'),
  tripFrameSchema
    .extend({
      type: z.literal('chat.message'),
      message: messageSchema,
      notification: optionalNotificationSchema,
    })
    .openapi('ChatMessageFrame'),
  tripFrameSchema
    .extend({ type: z.literal('chat.ack'), clientId: z.string(), message: messageSchema })
    .openapi('ChatAckFrame'),
  frameSchema
    .extend({ type: z.literal('emergency.status'), alert: alertSchema })
    .openapi('EmergencyStatusFrame'),
  pongFrameSchema,
  errorFrameSchema,
]);

export const partnerServerFrameSchema = z.discriminatedUnion('type', [
  tripFrameSchema
    .extend({ type: z.literal('offer.created'), offer: offerSchema })
    .openapi('PartnerOfferFrame'),
  tripFrameSchema
    .extend({ type: z.literal('trip.status'), trip: partnerTripSchema })
    .openapi('PartnerTripStatusFrame'),
  tripFrameSchema
    .extend({ type: z.literal('chat.message'), guideId: z.string(), message: messageSchema })
    .openapi('PartnerChatMessageFrame'),
  frameSchema
    .extend({ type: z.literal('emergency.alert'), alert: alertSchema })
    .openapi('PartnerAlertFrame'),
  frameSchema
    .extend({ type: z.literal('emergency.update'), alert: alertSchema })
    .openapi('PartnerAlertUpdateFrame'),
  pongFrameSchema,
  errorFrameSchema,
]);

/** A value before `JSON.stringify`, which turns a `Date` into a string. */
type Unserialized<Value> = string extends Value
  ? Value | Date
  : { [Key in keyof Value]: Unserialized<Value[Key]> };

type WithoutServerTime<Frame> = Frame extends unknown ? Omit<Frame, 'serverTime'> : never;

export type ExplorerFrame = Unserialized<WithoutServerTime<z.infer<typeof serverFrameSchema>>>;
export type PartnerFrame = Unserialized<
  WithoutServerTime<z.infer<typeof partnerServerFrameSchema>>
>;
export type OutgoingFrame = ExplorerFrame | PartnerFrame;
