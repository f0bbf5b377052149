import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { partnerServerFrameSchema, serverFrameSchema } from '../../src/realtime/frameSchemas.js';
import { setUpTestApp } from '../support/testApp.js';
import { openExplorerSocket, openPartnerSocket } from '../support/testSocket.js';
import { createTripFixture } from '../support/tripFixture.js';

const app = await setUpTestApp();
const trip = await createTripFixture(app, { status: 'accepted' });

const REPLY_TYPES = ['pong', 'chat.ack', 'error'];

const malformedValueArbitrary = fc.oneof(
  fc.constantFrom<unknown>(
    '',
    'a\0b',
    '\ud800',
    'a\udfff',
    'x'.repeat(5000),
    "'); DROP TABLE trips; --",
  ),
  fc.constantFrom<unknown>(1e308, -1, 2 ** 53, '2027-02-30T25:00:00Z', '__proto__', {
    toString: 1,
  }),
  fc.string({ unit: 'binary' }),
  fc.uuid(),
  fc.jsonValue({ maxDepth: 2 }),
);

/** A valid frame with one field replaced, which passes more of the validation than random JSON. */
const mutatedFrameArbitrary = fc
  .tuple(
    fc.constantFrom('chat.send', 'ping'),
    fc.uuid(),
    fc.constantFrom('type', 'tripId', 'clientId', 'body'),
    malformedValueArbitrary,
  )
  .map(([type, clientId, field, value]) =>
    JSON.stringify({ type, tripId: trip.id, clientId, body: 'Hello', [field]: value }),
  );

const frameArbitrary = fc.oneof(
  { arbitrary: mutatedFrameArbitrary, weight: 8 },
  fc.json({ maxDepth: 2 }),
  fc.string({ unit: 'binary' }),
  fc.uint8Array(),
  fc.constantFrom('{"type":1e999}', `{"type":${'['.repeat(10_000)}${']'.repeat(10_000)}}`),
);

describe.each([
  ['explorer', () => openExplorerSocket(app, trip.user), serverFrameSchema],
  ['partner', () => openPartnerSocket(app), partnerServerFrameSchema],
])('the %s socket', (_name, openSocket, frameSchema) => {
  it('stays open and answers every malformed frame with a documented frame', async () => {
    const socket = await openSocket();

    const property = fc.asyncProperty(frameArbitrary, async (frame) => {
      socket.raw.send(frame);
      const reply = await socket.readMatchingFrame(({ type }) => REPLY_TYPES.includes(type));
      expect(frameSchema.safeParse(reply).error).toBeUndefined();
    });

    await fc.assert(property, { seed: 20270109, numRuns: 1000, endOnFailure: true });
  });

  it('closes with 1007 for a text frame that is not UTF-8', async () => {
    const socket = await openSocket();

    socket.raw.send(Buffer.from([0xff, 0xfe]), { binary: false });

    expect(await socket.closeCode).toBe(1007);
  });
});
