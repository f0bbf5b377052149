import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import type { TripRequestForm } from '../../../hooks/trips/useTripRequestForm';
import { useUser } from '../../../hooks/useUser';
import { suggestMaxRateCents } from '../../../lib/tripDraft';
import { formatHourlyRate } from '../../../utils/money';
import type { GuideEligibility, TripEstimate } from '../../../lib/trips';
import { HIGHEST_TIER } from '../../../utils/tier';
import { RowCard } from '../../common/Card';
import { ListRow } from '../../common/ListRow';
import { Toggle } from '../../common/Toggle';
import { EligibilityNotice, isExcludedByTier } from './EligibilityNotice';
import { GuideChoiceRow } from './GuideChoiceRow';
import { MaxRateRow } from './MaxRateRow';
import { ReferralCodeRow } from './ReferralCodeRow';

/** Returns the referral guide and the chosen guide, who can be the same person. */
function listPreferredGuides(estimate?: TripEstimate): GuideEligibility[] {
  const { referralGuide = null, requestedGuide = null } = estimate ?? {};
  const isSameGuide = referralGuide?.guide.id === requestedGuide?.guide.id;
  return [referralGuide, isSameGuide ? null : requestedGuide].filter((entry) => entry !== null);
}

function describeHigherTiers(estimate?: TripEstimate): string | undefined {
  return estimate?.higherTierMinRateCents
    ? `${estimate.higherTierGuideCount} more from ${formatHourlyRate(estimate.higherTierMinRateCents)}`
    : undefined;
}

interface GuidePreferencesProps {
  request: TripRequestForm;
  suggestedGuideId?: string;
}

export function GuidePreferences({
  request,
  suggestedGuideId,
}: GuidePreferencesProps): ReactElement {
  const hasHigherTiers = useUser().tier < HIGHEST_TIER;
  const { control } = request.form;
  const maxRate = useController({ control, name: 'maxRateCents' }).field;
  const estimate = request.estimateQuery.data;
  const preferredGuides = listPreferredGuides(estimate);

  function includeHigherTiers(): void {
    const excludedRates = preferredGuides
      .filter(isExcludedByTier)
      .map(({ guide }) => guide.baseRateCents);
    maxRate.onChange(suggestMaxRateCents([...excludedRates, estimate?.higherTierMinRateCents]));
  }

  return (
    <>
      <RowCard>
        <GuideChoiceRow control={control} suggestedGuideId={suggestedGuideId} />
        <ReferralCodeRow control={control} status={request.referralStatus} />
      </RowCard>
      {preferredGuides.map((eligibility) => (
        <EligibilityNotice
          key={eligibility.guide.id}
          eligibility={eligibility}
          onIncludeGuide={includeHigherTiers}
        />
      ))}
      {hasHigherTiers && (
        <RowCard>
          <ListRow
            icon="medal-outline"
            label="Include higher-tier guides"
            description={describeHigherTiers(estimate)}
            trailing={
              <Toggle
                label="Include higher-tier guides"
                isOn={maxRate.value !== null}
                onChange={(isOn) => (isOn ? includeHigherTiers() : maxRate.onChange(null))}
              />
            }
          />
          {maxRate.value !== null && (
            <MaxRateRow rateCents={maxRate.value} onChange={maxRate.onChange} />
          )}
        </RowCard>
      )}
    </>
  );
}
