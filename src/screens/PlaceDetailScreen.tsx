import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { QueryBoundary } from '../components/common/QueryBoundary';
import { Screen } from '../components/common/Screen';
import { ScreenBody } from '../components/common/ScreenBody';
import { ScreenFooter } from '../components/common/ScreenFooter';
import { Skeleton, SkeletonBlock } from '../components/common/Skeleton';
import { Column } from '../components/common/Stack';
import { NearbyGuideCount } from '../components/places/NearbyGuideCount';
import { DETAIL_HEADER_HEIGHT, PlaceDetailHeader } from '../components/places/PlaceDetailHeader';
import { PlaceOverview } from '../components/places/PlaceOverview';
import { PlacePhotoPager } from '../components/places/PlacePhotoPager';
import { RequestGuideRow } from '../components/places/RequestGuideRow';
import { usePlace } from '../hooks/places/usePlace';
import type { PlaceDetail } from '../lib/places';
import { createStyleHook } from '../styles/theme';
import { radii, spacing } from '../styles/tokens';

const PHOTO_HEIGHT_RATIO = 0.36;

function PlaceDetailContent({ place }: { place: PlaceDetail }): ReactElement {
  const styles = useStyles();
  const photoHeight = Math.round(useSafeAreaFrame().height * PHOTO_HEIGHT_RATIO);
  const opaqueHeaderOffset = photoHeight - useSafeAreaInsets().top - DETAIL_HEADER_HEIGHT;
  const [isHeaderOpaque, setIsHeaderOpaque] = useState(false);
  return (
    <View style={styles.screen}>
      <PlaceDetailHeader place={place} isOpaque={isHeaderOpaque} />
      <ScrollView
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) =>
          setIsHeaderOpaque(nativeEvent.contentOffset.y > opaqueHeaderOffset)
        }
      >
        <PlacePhotoPager place={place} height={photoHeight} />
        <Column gap="md" style={styles.overview}>
          <PlaceOverview place={place} />
        </Column>
      </ScrollView>
      <ScreenFooter>
        <RequestGuideRow place={place}>
          <NearbyGuideCount place={place} />
        </RequestGuideRow>
      </ScreenFooter>
    </View>
  );
}

const SKELETON = (
  <Skeleton>
    <SkeletonBlock height={190} />
    <SkeletonBlock height={28} width="70%" />
    <SkeletonBlock height={16} width="45%" />
    <SkeletonBlock height={48} />
    <SkeletonBlock height={120} />
  </Skeleton>
);

export function PlaceDetailScreen({ route }: StaticScreenProps<{ placeId: string }>): ReactElement {
  const query = usePlace(route.params.placeId);
  if (query.data) {
    return <PlaceDetailContent key={query.data.id} place={query.data} />;
  }
  return (
    <Screen title="Place">
      <ScreenBody>
        <QueryBoundary query={query} subject="this place" skeleton={SKELETON}>
          {() => null}
        </QueryBoundary>
      </ScreenBody>
    </Screen>
  );
}

const useStyles = createStyleHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  overview: {
    marginTop: -radii.sheet,
    padding: spacing.lg,
    paddingBottom: spacing.xl,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
}));
