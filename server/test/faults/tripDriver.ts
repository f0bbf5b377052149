import assert from 'node:assert';
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import fc from 'fast-check';

import { addMilliseconds, type Clock, HOUR_MS } from '../../src/clock.js';
import type { Offer } from '../../src/modules/matching/schemas.js';
import type { Coordinates } from '../../src/modules/routing/distance.js';
import type { RetryingClient } from './retryingClient.js';

export const TIP_CENTS = 700;
const POLL_INTERVAL_MS = 250;

export const tripPlanArbitrary = fc.record({
  groupSize: fc.integer({ min: 1, max: 8 }),
  firstResponse: fc.oneof(
    { weight: 2, arbitrary: fc.constant('accept') },
    { weight: 1, arbitrary: fc.constantFrom('decline', 'ignore', 'withdraw') },
  ),
  ending: fc.oneof(
    { weight: 6, arbitrary: fc.constantFrom('complete', 'complete_later') },
    { weight: 1, arbitrary: fc.constant('cancel_later') },
    // These trips are left to their deadlines.
    { weight: 1, arbitrary: fc.constantFrom('stay_scheduled', 'stay_matching', 'stay_arrived') },
  ),
  hasAlert: fc.boolean(),
  hasTip: fc.boolean(),
});

type TripPlan = ReturnType<typeof tripPlanArbitrary.generate>['value'];

/** What the server has confirmed to its clients, and so must not lose. */
export interface Acknowledgments {
  messageClientIds: string[];
  alertClientIds: string[];
  tippedTripIds: string[];
}

interface DriverContext {
  client: RetryingClient;
  clock: Clock;
  acknowledgments: Acknowledgments;
  /** Receives the steps to take after the clock has moved on, when fares and fees are higher. */
  deferredSteps: (() => Promise<void>)[];
  place: Coordinates & { id: number };
  token: string;
}

/** Acts as the explorer and the guides of one trip. */
class TripDriver {
  constructor(
    private readonly context: DriverContext,
    private readonly tripId: string,
  ) {}

  private async postAsExplorer(path: string, body?: unknown) {
    const response = await this.context.client.request(this.context.token, 'POST', path, body);
    assert(response.status < 300, `POST ${path}: ${response.body.detail}`);
  }

  private async postAsPartner(path: string, body: unknown) {
    const response = await this.context.client.requestAsPartner('POST', path, body);
    assert(response.status < 300, `POST /partner${path}: ${response.body.detail}`);
  }

  /** Allows 409, which answers an expired offer and the repeat of a request that took effect. */
  private async postGuideDecision(path: string) {
    const { status, body } = await this.context.client.requestAsPartner('POST', path);
    assert(status < 300 || status === 409, `POST /partner${path}: ${body.detail}`);
  }

  private async getAsPartner(path: string) {
    return (await this.context.client.requestAsPartner('GET', path)).body;
  }

  private reportStatus(status: string) {
    return this.postAsPartner(`/trips/${this.tripId}/status`, { status });
  }

  /** Answers offers until matching ends, and returns the assigned guide's ID or null. */
  private async answerOffers(firstResponse: string): Promise<string | null> {
    let firstOfferId: string | undefined;
    for (;;) {
      const trip = await this.getAsPartner(`/trips/${this.tripId}`);
      if (trip.status !== 'matching') {
        return trip.guideId;
      }
      const [offer]: Offer[] = (await this.getAsPartner(`/offers?tripId=${this.tripId}`)).items;
      firstOfferId ??= offer?.id;
      const response = offer?.id === firstOfferId ? firstResponse : 'accept';
      if (!offer || response === 'ignore') {
        await sleep(POLL_INTERVAL_MS);
      } else {
        await this.postGuideDecision(`/offers/${offer.id}/${response}`);
      }
    }
  }

  private async matchGuide({ firstResponse }: TripPlan) {
    if (firstResponse !== 'withdraw') {
      return this.answerOffers(firstResponse);
    }
    const firstGuideId = await this.answerOffers('accept');
    await this.postGuideDecision(`/trips/${this.tripId}/decline?guideId=${firstGuideId}`);
    return this.answerOffers('accept');
  }

  private async sendExplorerMessage() {
    const { client, token, acknowledgments } = this.context;
    const clientId = randomUUID();
    if (
      await client.sendChatFrame(token, { tripId: this.tripId, clientId, body: 'Where do I park?' })
    ) {
      acknowledgments.messageClientIds.push(clientId);
    }
  }

  private async sendGuideMessage() {
    const clientId = randomUUID();
    await this.postAsPartner(`/trips/${this.tripId}/messages`, {
      clientId,
      body: 'Use the main lot.',
    });
    this.context.acknowledgments.messageClientIds.push(clientId);
  }

  private async raiseAlert() {
    const { place, clock, acknowledgments } = this.context;
    const clientId = randomUUID();
    await this.postAsExplorer('/emergency', {
      clientId,
      tripId: this.tripId,
      createdAt: clock.now(),
      lat: place.lat,
      lon: place.lon,
      accuracyM: 10,
    });
    acknowledgments.alertClientIds.push(clientId);
  }

  private async sendTip() {
    await this.postAsExplorer(`/trips/${this.tripId}/tip`, {
      clientId: randomUUID(),
      amountCents: TIP_CENTS,
    });
    this.context.acknowledgments.tippedTripIds.push(this.tripId);
  }

  private async startDrive(guideId: string) {
    const { place, clock } = this.context;
    await this.reportStatus('guide_en_route');
    await this.postAsPartner('/locations', {
      points: [{ guideId, lat: place.lat + 0.01, lon: place.lon, speedMps: 15, at: clock.now() }],
    });
    await this.sendGuideMessage();
  }

  private async cancelTrip() {
    const { lateCancelFeeCents } = await this.getAsPartner(`/trips/${this.tripId}`);
    await this.postAsExplorer(`/trips/${this.tripId}/cancel`, {
      expectedFeeCents: lateCancelFeeCents,
    });
  }

  private async completeTrip({ hasTip }: TripPlan) {
    await Promise.all([
      this.reportStatus('completed'),
      this.postAsExplorer(`/trips/${this.tripId}/end`),
    ]);
    if (hasTip) {
      await this.sendTip();
    }
  }

  async followPlan(plan: TripPlan) {
    await this.sendExplorerMessage();
    if (plan.ending === 'stay_scheduled' || plan.ending === 'stay_matching') {
      return;
    }
    const guideId = await this.matchGuide(plan);
    if (!guideId) {
      return;
    }
    await Promise.all([
      this.startDrive(guideId),
      this.sendExplorerMessage(),
      plan.hasAlert && this.raiseAlert(),
    ]);
    if (plan.ending === 'cancel_later') {
      this.context.deferredSteps.push(() => this.cancelTrip());
      return;
    }
    await this.reportStatus('arrived');
    if (plan.ending === 'stay_arrived') {
      return;
    }
    await this.reportStatus('in_progress');
    if (plan.ending === 'complete_later') {
      this.context.deferredSteps.push(() => this.completeTrip(plan));
    } else {
      await this.completeTrip(plan);
    }
  }
}

export async function driveTrip(context: DriverContext, plan: TripPlan) {
  const { client, token, place, clock } = context;
  const response = await client.request(token, 'POST', '/trips', {
    clientId: randomUUID(),
    placeId: String(place.id),
    activity: 'hiking',
    groupSize: plan.groupSize,
    scheduledFor:
      plan.ending === 'stay_scheduled' ? addMilliseconds(clock.now(), 2 * HOUR_MS) : null,
  });
  assert.equal(response.status, 201, response.body.detail);
  await new TripDriver(context, response.body.id).followPlan(plan);
}
