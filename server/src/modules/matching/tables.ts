import type { Generated, Selectable } from 'kysely';

/** `revoked` means that the trip was cancelled, or that the guide was ineligible on acceptance. */
export type OfferStatus = 'pending' | 'accepted' | 'declined' | 'expired' | 'revoked';

interface OfferTable {
  id: Generated<string>;
  tripId: string;
  guideId: string;
  status: OfferStatus;
  createdAt: Date;
  expiresAt: Date;
}

export type OfferRow = Selectable<OfferTable>;

export interface MatchingTables {
  offers: OfferTable;
}
