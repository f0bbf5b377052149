import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsAbroad } from '../../hooks/places/useIsAbroad';
import type { PlaceResults } from '../../hooks/places/usePlaceResults';
import { useIsOnline } from '../../hooks/useIsOnline';
import { NetworkError } from '../../lib/apiErrors';
import { searchEverywhere, searchVisibleArea, useFinderStore } from '../../stores/finderStore';
import { spacing } from '../../styles/tokens';
import { Chip } from '../common/Chip';
import { Notice } from '../common/Notice';
import { OfflineBanner } from '../common/OfflineBanner';
import { Column } from '../common/Stack';
import { LocationPrompt } from './LocationPrompt';

const CACHE_MESSAGE = 'Showing saved and recent places.';

function ConnectionNotice({ results }: { results: PlaceResults }): ReactElement {
  const isOnline = useIsOnline();
  if (!results.isFromCache) {
    return <OfflineBanner isFloating />;
  }
  if (!isOnline) {
    return (
      <Notice
        tone="warning"
        icon="cloud-off-outline"
        title="You're offline"
        message={CACHE_MESSAGE}
      />
    );
  }
  return (
    <Notice
      tone="warning"
      title={results.error instanceof NetworkError ? 'Weak signal' : 'Search isn’t working'}
      message={CACHE_MESSAGE}
      action={{ label: 'Retry', onPress: results.refetch }}
    />
  );
}

function SearchAreaButton(): ReactElement | null {
  const hasMoved = useFinderStore((state) => state.hasMovedSinceSearch);
  const isAreaSearch = useFinderStore((state) => state.queryBbox !== undefined);
  if (!hasMoved && !isAreaSearch) {
    return null;
  }
  return (
    <View style={styles.centered}>
      {hasMoved ? (
        <Chip
          role="button"
          isFloating
          icon="refresh"
          label="Search this area"
          onPress={searchVisibleArea}
        />
      ) : (
        <Chip
          role="button"
          isFloating
          icon="earth"
          label="Search everywhere"
          onPress={searchEverywhere}
        />
      )}
    </View>
  );
}

export function FinderNotices({ results }: { results: PlaceResults }): ReactElement {
  const isMapVisible = useFinderStore((state) => state.view === 'map');
  const isAbroad = useIsAbroad();
  return (
    <Column gap="sm" style={styles.notices}>
      <ConnectionNotice results={results} />
      {isMapVisible && isAbroad && (
        <Notice
          tone="warning"
          icon="earth-off"
          title="Not available in this area"
          message="You can browse now and request a guide once you’re in the US."
        />
      )}
      {isMapVisible && <LocationPrompt />}
      {isMapVisible && results.mode === 'name' && <SearchAreaButton />}
    </Column>
  );
}

const styles = StyleSheet.create({
  notices: { flexShrink: 1, paddingTop: spacing.xs, pointerEvents: 'box-none' },
  centered: { alignSelf: 'center' },
});
