import type { ReactElement } from 'react';
import { useUser } from '../../hooks/useUser';
import type { Guide } from '../../lib/guides';
import { getGivenName } from '../../lib/tripStatus';
import { Notice } from '../common/Notice';

/** Says what stands between the explorer and a trip with `guide`. */
export function GuideRequestNotices({ guide }: { guide: Guide }): ReactElement | null {
  const { tier } = useUser();
  const givenName = getGivenName(guide);
  if (guide.backgroundCheck !== 'passed') {
    return null;
  }
  return (
    <>
      {guide.tier > tier && (
        <Notice
          tone="info"
          icon="medal-outline"
          message={`${givenName} is above your tier. Turn on “Include higher-tier guides” in your request.`}
        />
      )}
      {!guide.isAvailable && (
        <Notice
          tone="warning"
          icon="clock-outline"
          message={`${givenName} is busy right now. You can schedule a trip for later.`}
        />
      )}
    </>
  );
}
