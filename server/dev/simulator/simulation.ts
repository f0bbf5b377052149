import type { Clock } from '../../src/clock.js';
import { ProblemError } from '../../src/http/problem.js';
import type { Offer } from '../../src/modules/matching/schemas.js';
import type { Coordinates } from '../../src/modules/routing/distance.js';
import type { PartnerTrip } from '../../src/modules/trips/schemas.js';
import { replyToExplorer, sendGreeting } from './guideChat.js';
import type { Drive } from './drive.js';
import type { PartnerClient } from './partnerClient.js';
import {
  ACCEPT_DELAY_MS,
  getDrivingPoint,
  getNextStep,
  isPointDue,
  planTripDrive,
} from './tripScript.js';

/** The explorer can cancel or end a trip between a read and the request that depends on it. */
function ignoreConflict(error: unknown): void {
  if (!(error instanceof ProblemError && error.status === 409)) {
    throw error;
  }
}

/** Acts as every guide, through the partner API alone. */
export class Simulation {
  /** While true, guides send no position and their trips stay in the current status. */
  isPaused = false;

  /** Where each guide who holds a trip started, which is the first point of the trip's route. */
  private readonly homeByGuideId = new Map<string, Coordinates>();

  constructor(
    private readonly partner: PartnerClient,
    private readonly clock: Clock,
  ) {}

  /** Does everything that is due. */
  async runStep(): Promise<void> {
    const trips = await this.partner.list<PartnerTrip>('/trips');
    await this.returnGuidesHome(trips);
    for (const trip of trips) {
      await this.simulateTrip(trip).catch(ignoreConflict);
    }
    for (const offer of await this.partner.list<Offer>('/offers')) {
      if (this.clock.now().getTime() >= Date.parse(offer.createdAt) + ACCEPT_DELAY_MS) {
        await this.acceptOffer(offer).catch(ignoreConflict);
      }
    }
  }

  /** Moves a trip to its next status without waiting. */
  async advanceTrip(tripId: string): Promise<PartnerTrip> {
    const trip = await this.partner.send<PartnerTrip>('GET', `/trips/${tripId}`);
    const drive = planTripDrive(trip);
    if (trip.guideId && drive) {
      return this.reportNextStatus(trip, trip.guideId, drive);
    }
    const offers = await this.partner.list<Offer>('/offers');
    const offer = offers.find((pendingOffer) => pendingOffer.tripId === tripId);
    if (!offer) {
      const detail = `trip ${tripId} is ${trip.status} and has no guide or offer to act on`;
      throw new ProblemError(409, 'no_next_status', detail);
    }
    return this.acceptOffer(offer);
  }

  private acceptOffer(offer: Offer): Promise<PartnerTrip> {
    return this.partner.send('POST', `/offers/${offer.id}/accept`);
  }

  private async simulateTrip(trip: PartnerTrip): Promise<void> {
    const drive = planTripDrive(trip);
    if (!trip.guideId || !drive) {
      return;
    }
    this.homeByGuideId.set(trip.guideId, drive.getPosition(0));
    const now = this.clock.now();
    await replyToExplorer(this.partner, trip.id, now);
    if (this.isPaused) {
      return;
    }
    if (now.getTime() >= getNextStep(trip, drive).dueAtMs) {
      await this.reportNextStatus(trip, trip.guideId, drive);
    } else if (trip.status === 'guide_en_route' && isPointDue(trip, now)) {
      await this.sendPoint(trip.guideId, getDrivingPoint(trip, drive, now));
    }
  }

  private async reportNextStatus(
    trip: PartnerTrip,
    guideId: string,
    drive: Drive,
  ): Promise<PartnerTrip> {
    const { status } = getNextStep(trip, drive);
    if (status === 'arrived') {
      await this.sendPoint(guideId, drive.getPosition(Infinity));
    }
    const changedTrip = await this.partner.send<PartnerTrip>('POST', `/trips/${trip.id}/status`, {
      status,
    });
    if (status === 'guide_en_route') {
      await sendGreeting(this.partner, trip.id);
    } else if (status === 'completed') {
      await this.returnGuideHome(guideId, drive.getPosition(0));
    }
    return changedTrip;
  }

  /** Covers the trips that the explorer or the server ended. */
  private async returnGuidesHome(assignedTrips: PartnerTrip[]): Promise<void> {
    for (const [guideId, home] of this.homeByGuideId) {
      if (!assignedTrips.some((trip) => trip.guideId === guideId)) {
        await this.returnGuideHome(guideId, home);
      }
    }
  }

  private async returnGuideHome(guideId: string, home: Coordinates): Promise<void> {
    await this.sendPoint(guideId, home);
    this.homeByGuideId.delete(guideId);
  }

  private async sendPoint(
    guideId: string,
    point: Coordinates & { speedMps?: number },
  ): Promise<void> {
    await this.partner.send('POST', '/locations', {
      points: [{ guideId, speedMps: 0, ...point, at: this.clock.now() }],
    });
  }
}
