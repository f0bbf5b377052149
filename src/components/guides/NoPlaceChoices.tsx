import type { ReactElement } from 'react';
import type { PlaceSource } from '../../hooks/guides/usePlaceChoices';
import type { Guide } from '../../lib/guides';
import { getGivenName } from '../../lib/tripStatus';
import { StateMessage } from '../common/StateMessage';

const TITLES: Record<PlaceSource, string> = {
  nearby: 'No places nearby',
  saved: 'No saved places fit',
  search: 'No places match',
};

interface NoPlaceChoicesProps {
  guide: Guide;
  source: PlaceSource;
}

export function NoPlaceChoices({ guide, source }: NoPlaceChoicesProps): ReactElement {
  return (
    <StateMessage
      icon="magnify"
      title={TITLES[source]}
      message={`Try the name of a trail, lake or campsite. We list places for the activities ${getGivenName(guide)} guides.`}
    />
  );
}
