import type { ReactElement } from 'react';
import type { Place } from '../../lib/places';
import { Notice } from '../common/Notice';

/** Renders nothing unless the place's land unit is flagged. */
export function AuthorizationNotice({ place }: { place: Place }): ReactElement | null {
  return place.landUnit?.authorizationMayBeRequired ? (
    <Notice tone="warning" message="Guiding here may require authorization" />
  ) : null;
}
