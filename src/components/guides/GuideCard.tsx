import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useActivityLabel } from '../../hooks/useActivities';
import { formatGuideDistance, type Guide } from '../../lib/guides';
import { spacing } from '../../styles/tokens';
import { formatHourlyRate } from '../../utils/money';
import { joinDetails } from '../../utils/text';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { Column, Row } from '../common/Stack';
import { Touchable } from '../common/Touchable';
import { FavoriteButton } from './FavoriteButton';
import { GuideSummary } from './GuideSummary';

export const GuideCard = memo(function GuideCardView({ guide }: { guide: Guide }): ReactElement {
  const navigation = useNavigation();
  const getActivityLabel = useActivityLabel();
  const hasPassedCheck = guide.backgroundCheck === 'passed';
  return (
    <View>
      <Touchable onPress={() => navigation.navigate('GuideProfile', { guideId: guide.id })}>
        <Card>
          <View style={styles.summary}>
            <GuideSummary guide={guide} detail={formatGuideDistance(guide)} hasCheckLabel={false} />
          </View>
          <Row isWrapping gap="sm" justify="flex-end">
            <Column style={styles.activities}>
              <AppText variant="detail" color="textMuted" numberOfLines={2}>
                {joinDetails(guide.activities.map(getActivityLabel))}
              </AppText>
            </Column>
            {!guide.isAvailable && (
              <Badge tone="neutral" label={hasPassedCheck ? 'Busy now' : 'Unavailable'} />
            )}
            {hasPassedCheck && (
              <AppText variant="bodyStrong">{formatHourlyRate(guide.baseRateCents)}</AppText>
            )}
          </Row>
        </Card>
      </Touchable>
      <View style={styles.heart}>
        <FavoriteButton guide={guide} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  summary: { paddingRight: spacing.xxl },
  activities: { flexGrow: 1, flexBasis: '50%' },
  heart: { position: 'absolute', top: spacing.sm, right: spacing.xs },
});
