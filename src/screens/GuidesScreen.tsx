import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getActivityIcon } from '../components/common/activityIcons';
import { Chip, ChipRow } from '../components/common/Chip';
import { QueryBoundary } from '../components/common/QueryBoundary';
import { Screen } from '../components/common/Screen';
import { StateMessage } from '../components/common/StateMessage';
import { GuideList, GuideListSkeleton } from '../components/guides/GuideList';
import { NoOriginMessage } from '../components/guides/NoOriginMessage';
import { useNearbyGuides } from '../hooks/guides/useNearbyGuides';
import { useSearchOrigin } from '../hooks/guides/useSearchOrigin';
import { useHasPosition } from '../hooks/places/usePosition';
import { useActivities } from '../hooks/useActivities';
import { spacing } from '../styles/tokens';
import { joinDetails } from '../utils/text';

export function GuidesScreen(): ReactElement {
  const activities = useActivities();
  const [activityKey, setActivityKey] = useState<string | null>(null);
  const origin = useSearchOrigin();
  const area = useHasPosition() ? 'within 50 miles' : 'within 50 miles of your last search';
  const query = useNearbyGuides(origin, activityKey ? [activityKey] : []);

  if (!origin) {
    return (
      <Screen title="Guides" backButton="none">
        <NoOriginMessage />
      </Screen>
    );
  }

  const emptyState = activityKey ? (
    <StateMessage
      icon={getActivityIcon(activityKey)}
      title="No guides for that yet"
      message={`Nobody ${area} offers this activity.`}
      action={{ label: 'Show all guides', onPress: () => setActivityKey(null) }}
    />
  ) : (
    <StateMessage
      icon="account-group-outline"
      title="No guides nearby"
      message={`There’s nobody ${area} right now. Each place on the map lists the guides near it.`}
      action={{ label: 'Check again', onPress: query.refetch, isLoading: query.isFetching }}
    />
  );
  return (
    <Screen
      title="Guides"
      subtitle={joinDetails([
        `${query.data?.totalCount || 'Locals'} ${area}`,
        'all background checked',
      ])}
      backButton="none"
    >
      <View role="radiogroup" aria-label="Activity" style={styles.filters}>
        <ChipRow>
          {[{ key: null, label: 'All' }, ...activities].map(({ key, label }) => (
            <Chip
              key={label}
              role="radio"
              label={label}
              icon={key ? getActivityIcon(key) : undefined}
              isSelected={key === activityKey}
              onPress={() => setActivityKey(key)}
            />
          ))}
        </ChipRow>
      </View>
      <QueryBoundary query={query} subject="nearby guides" skeleton={<GuideListSkeleton />}>
        {({ guides }) => (
          <GuideList
            key={activityKey}
            guides={guides}
            query={query}
            emptyState={emptyState}
            onEndReached={() => query.hasNextPage && query.fetchNextPage({ cancelRefetch: false })}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}

const styles = StyleSheet.create({ filters: { paddingHorizontal: spacing.lg } });
