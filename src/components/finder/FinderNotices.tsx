import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useIsAbroad } from '../../hooks/places/useIsAbroad';
import type { PlaceResults } from '../../hooks/places/usePlaceResults';
import { useIsOnline } from '../../hooks/useIsOnline';
import { NetworkError } from '../../lib/apiErrors';
import {
  clearChips,
  hasSelectedChips,
  searchEverywhere,
  searchVisibleArea,
  useFinderStore,
} from '../../stores/finderStore';
import { spacing } from '../../styles/tokens';
import { Chip } from '../common/Chip';
import { Notice } from '../common/Notice';
import { OfflineBanner } from '../common/OfflineBanner';
import { Column, Row } from '../common/Stack';
import { LocationPrompt } from './LocationPrompt';

const CACHE_MESSAGE = 'Showing saved and recent places.';
const BUTTON_PROPS = { role: 'button', isFloating: true } as const;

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

function SearchScopeButtons({ results }: { results: PlaceResults }): ReactElement {
  const hasMoved = useFinderStore((state) => state.hasMovedSinceSearch);
  const isAreaSearch = useFinderStore((state) => state.queryBbox !== undefined);
  const hasChips = useFinderStore(hasSelectedChips);
  const isEmpty = !results.isLoading && results.totalCount === 0;
  return (
    <Row isWrapping justify="center" style={styles.buttons}>
      {hasMoved && (
        <Chip
          {...BUTTON_PROPS}
          icon="refresh"
          label="Search this area"
          onPress={searchVisibleArea}
        />
      )}
      {!hasMoved && isAreaSearch && (
        <Chip {...BUTTON_PROPS} icon="earth" label="Search everywhere" onPress={searchEverywhere} />
      )}
      {hasChips && isEmpty && (
        <Chip
          {...BUTTON_PROPS}
          icon="filter-off-outline"
          label="Clear filters"
          onPress={clearChips}
        />
      )}
    </Row>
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
      {isMapVisible && results.mode === 'name' && <SearchScopeButtons results={results} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  notices: { flexShrink: 1, paddingTop: spacing.xs, pointerEvents: 'box-none' },
  buttons: { columnGap: spacing.sm, pointerEvents: 'box-none' },
});
