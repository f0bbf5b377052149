import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useActivityLabel } from '../../hooks/useActivities';
import { formatGuideDistance, type Guide } from '../../lib/guides';
import { createStyleHook } from '../../styles/theme';
import { radii, spacing } from '../../styles/tokens';
import { getActivityIcon } from '../common/activityIcons';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { Badge } from '../common/Badge';
import { RowCard } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { RatingLabel } from '../common/RatingLabel';
import { ScreenBody } from '../common/ScreenBody';
import { SectionTitle } from '../common/SectionTitle';
import { Skeleton, SkeletonBlock } from '../common/Skeleton';
import { Column, Row } from '../common/Stack';
import { PlaceArtwork } from '../places/PlaceArtwork';
import { GuideRequestNotices } from './GuideRequestNotices';

const COVER_HEIGHT = 212;
const PORTRAIT_SIZE = 104;

export function GuideProfileSkeleton(): ReactElement {
  return (
    <ScreenBody>
      <Skeleton style={useStyles().skeleton}>
        <SkeletonBlock height={COVER_HEIGHT + PORTRAIT_SIZE / 2} />
        <SkeletonBlock width="45%" height={32} />
        <SkeletonBlock width="65%" height={20} />
        <SkeletonBlock height={180} />
      </Skeleton>
    </ScreenBody>
  );
}

export function GuideProfile({ guide }: { guide: Guide }): ReactElement {
  const styles = useStyles();
  const getActivityLabel = useActivityLabel();
  return (
    <ScreenBody>
      <Column gap="sm" align="center">
        <View style={styles.cover}>
          <PlaceArtwork seed={guide.id} kind="trail" />
        </View>
        <View style={styles.portrait}>
          <Avatar name={guide.name} photoUrl={guide.photoUrl} size={PORTRAIT_SIZE} />
        </View>
        <AppText role="heading" variant="title" align="center">
          {guide.name}
        </AppText>
        <RatingLabel
          rating={guide.rating}
          ratingCount={guide.ratingCount}
          details={[formatGuideDistance(guide)]}
        />
        <Row isWrapping gap="sm" justify="center">
          <Badge icon="medal-outline" label={`Tier ${guide.tier}`} />
          {guide.backgroundCheck === 'passed' ? (
            <Badge tone="success" icon="shield-check" label="Background checked" />
          ) : (
            <Badge tone="neutral" label="Unavailable" />
          )}
        </Row>
      </Column>
      <GuideRequestNotices guide={guide} />
      {guide.bio !== '' && (
        <>
          <SectionTitle>About</SectionTitle>
          <AppText>{guide.bio}</AppText>
        </>
      )}
      <SectionTitle>Activities</SectionTitle>
      <RowCard>
        {guide.activities.map((key) => (
          <ListRow key={key} icon={getActivityIcon(key)} label={getActivityLabel(key)} />
        ))}
      </RowCard>
    </ScreenBody>
  );
}

const useStyles = createStyleHook((colors) => ({
  skeleton: { alignItems: 'center' },
  cover: {
    alignSelf: 'stretch',
    height: COVER_HEIGHT,
    overflow: 'hidden',
    borderRadius: radii.sheet,
  },
  portrait: {
    marginTop: -0.7 * PORTRAIT_SIZE,
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.background,
  },
}));
