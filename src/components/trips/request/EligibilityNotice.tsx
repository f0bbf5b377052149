import type { ReactElement } from 'react';
import { formatHourlyRate } from '../../../utils/money';
import type { GuideEligibility } from '../../../lib/trips';
import { getGivenName } from '../../../lib/tripStatus';
import { Notice } from '../../common/Notice';

interface EligibilityNoticeProps {
  eligibility: GuideEligibility;
  onIncludeGuide(): void;
}

export function isExcludedByTier({ ineligibilityReason }: GuideEligibility): boolean {
  return ineligibilityReason === 'higher_tier' || ineligibilityReason === 'rate_above_maximum';
}

/** Says why the chosen or referral guide would not be asked. Renders nothing if they would be. */
export function EligibilityNotice({
  eligibility,
  onIncludeGuide,
}: EligibilityNoticeProps): ReactElement | null {
  const { guide, ineligibilityReason } = eligibility;
  if (!ineligibilityReason) {
    return null;
  }
  const name = getGivenName(guide);
  const rate = formatHourlyRate(guide.baseRateCents);
  const messages = {
    unavailable: `${name} isn’t available right now. If that doesn’t change, we’ll ask other guides.`,
    on_trip: `${name} is on a trip right now. If that doesn’t change, we’ll ask other guides.`,
    activity_not_offered: `${name} doesn’t guide this activity, so we’ll ask other guides.`,
    too_far: `${name} is too far from this place, so we’ll ask other guides.`,
    higher_tier: `${name} is a Tier ${guide.tier} guide at ${rate}. Include higher-tier guides to ask ${name}.`,
    rate_above_maximum: `${name} charges ${rate}, which is above your maximum rate.`,
  };
  return (
    <Notice
      tone="warning"
      message={messages[ineligibilityReason]}
      action={
        isExcludedByTier(eligibility) ? { label: 'Include', onPress: onIncludeGuide } : undefined
      }
    />
  );
}
