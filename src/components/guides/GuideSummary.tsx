import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Guide } from '../../lib/guides';
import { spacing } from '../../styles/tokens';
import { formatHourlyRate } from '../../utils/money';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { Badge } from '../common/Badge';
import { Icon } from '../common/Icon';
import { RatingLabel } from '../common/RatingLabel';
import { Column, Row } from '../common/Stack';

interface GuideSummaryProps {
  guide: Guide;
  /** Follows the rating. The default is the hourly rate. */
  detail?: string | null;
  hasCheckLabel?: boolean;
}

export function GuideSummary({
  guide,
  detail = formatHourlyRate(guide.baseRateCents),
  hasCheckLabel = true,
}: GuideSummaryProps): ReactElement {
  return (
    <Row gap="md">
      <Avatar name={guide.name} photoUrl={guide.photoUrl} size={56} />
      <Column isFlexible>
        <Row isWrapping style={styles.nameRow}>
          <AppText variant="bodyStrong" numberOfLines={2} style={styles.name}>
            {guide.name}
          </AppText>
          <Badge label={`Tier ${guide.tier}`} />
        </Row>
        <RatingLabel rating={guide.rating} ratingCount={guide.ratingCount} details={[detail]} />
        {hasCheckLabel && guide.backgroundCheck === 'passed' && (
          <Row gap="xs">
            <Icon name="shield-check" size={16} color="success" />
            <AppText variant="caption" color="success">
              Background checked
            </AppText>
          </Row>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ nameRow: { columnGap: spacing.sm }, name: { flexShrink: 1 } });
