import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import type { PlaceResults } from '../../hooks/places/usePlaceResults';
import { useFinderStore } from '../../stores/finderStore';
import { spacing, TOUCH_TARGET_SIZE } from '../../styles/tokens';
import { Row } from '../common/Stack';
import { ActivityChips, LandTypeChips } from './FilterChips';
import { FinderNotices } from './FinderNotices';
import { FinderSearchField } from './FinderSearchField';
import { MapHelpButton } from './MapHelpButton';
import { RecentSearches, SearchSuggestions } from './SearchSuggestions';

/** The search field and the two rows of chips. */
export const FINDER_HEADER_HEIGHT = 3 * TOUCH_TARGET_SIZE + spacing.md;

/** Below this height, two rows of chips and the preview would cover the map. */
const SHORT_SCREEN_HEIGHT = 700;

export function FinderHeader({ results }: { results: PlaceResults }): ReactElement {
  const paddingTop = useSafeAreaInsets().top + spacing.sm;
  const isShortScreen = useSafeAreaFrame().height < SHORT_SCREEN_HEIGHT;
  const isMapVisible = useFinderStore((state) => state.view === 'map');
  const isSearching = useFinderStore((state) => state.isSearchFieldActive);
  const isPreviewing = useFinderStore((state) => state.selectedPlaces.length > 0);
  const query = useFinderStore((state) => state.query);
  return (
    <View style={[styles.header, { paddingTop }]}>
      <Row gap="sm" style={styles.searchRow}>
        <FinderSearchField isFloating={isMapVisible} />
        <MapHelpButton isFloating={isMapVisible} />
      </Row>
      {isSearching && query === '' && <RecentSearches />}
      {isSearching && query !== '' && (
        <SearchSuggestions query={query} places={isMapVisible ? results.places : []} />
      )}
      <ActivityChips isFloating={isMapVisible} />
      {!(isPreviewing && isShortScreen) && <LandTypeChips isFloating={isMapVisible} />}
      {!isPreviewing && <FinderNotices results={results} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexShrink: 1, paddingHorizontal: spacing.lg, pointerEvents: 'box-none' },
  searchRow: { marginBottom: spacing.xs },
});
