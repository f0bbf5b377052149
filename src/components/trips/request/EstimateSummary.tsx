import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useUser } from '../../../hooks/useUser';
import { getErrorMessage, isPermanentError } from '../../../lib/apiErrors';
import { formatGroupSize } from '../../../lib/tripFormat';
import type { TripEstimate } from '../../../lib/trips';
import { formatDuration, MINUTE_MS } from '../../../utils/duration';
import { formatCard, formatCompactCents, formatHourlyRate } from '../../../utils/money';
import { formatCount } from '../../../utils/text';
import { AppText } from '../../common/AppText';
import { Icon } from '../../common/Icon';
import { Notice } from '../../common/Notice';
import { Skeleton, SkeletonBlock } from '../../common/Skeleton';
import { Column, Row } from '../../common/Stack';

function describeEstimate(
  estimate: TripEstimate,
  groupSize: number,
): { title: string; detail: string } {
  const { minFareCents, maxFareCents, higherTierMinRateCents } = estimate;
  if (minFareCents === null || maxFareCents === null) {
    return {
      title: 'No guides right now',
      detail:
        higherTierMinRateCents === null
          ? 'You can still ask, in case one becomes free.'
          : `Higher-tier guides start at ${formatHourlyRate(higherTierMinRateCents)}.`,
    };
  }
  const guideCount = formatCount(estimate.eligibleGuideCount, 'guide qualifies', 'guides qualify');
  const duration = formatDuration(estimate.durationMinutes * MINUTE_MS);
  return {
    title: [...new Set([minFareCents, maxFareCents])].map(formatCompactCents).join(' – '),
    detail: `Estimate for ${duration}, ${formatGroupSize(groupSize)} · ${guideCount}`,
  };
}

interface EstimateSummaryProps {
  query: UseQueryResult<TripEstimate>;
  groupSize: number;
}

export function EstimateSummary({ query, groupSize }: EstimateSummaryProps): ReactElement | null {
  const card = formatCard(useUser());
  const { data: estimate, error, isPaused, isPlaceholderData } = query;
  if (isPermanentError(error)) {
    return <Notice tone="warning" message={getErrorMessage(error)} />;
  }
  if (isPaused && (!estimate || isPlaceholderData)) {
    return null;
  }
  if (!estimate) {
    return error ? (
      <Notice
        tone="warning"
        message="We couldn’t estimate the price."
        action={{ label: 'Retry', onPress: query.refetch }}
      />
    ) : (
      <Skeleton>
        <SkeletonBlock width="40%" height={22} />
        <SkeletonBlock width="80%" height={14} />
      </Skeleton>
    );
  }
  const { title, detail } = describeEstimate(estimate, groupSize);
  return (
    <Column accessible aria-live="polite">
      <Row gap="sm" justify="space-between" isWrapping>
        <AppText variant="figure" color={isPlaceholderData ? 'textMuted' : 'text'}>
          {title}
        </AppText>
        {card !== null && (
          <Row gap="xs">
            <Icon name="credit-card-outline" size={18} color="textMuted" />
            <AppText variant="detail" color="textMuted">
              {card}
            </AppText>
          </Row>
        )}
      </Row>
      <AppText variant="detail" color="textMuted">
        {isPlaceholderData ? 'Updating the estimate…' : detail}
      </AppText>
    </Column>
  );
}
