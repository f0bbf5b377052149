import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useLandUnitSuggestions } from '../../hooks/places/useLandUnitSuggestions';
import { useDistanceLabel } from '../../hooks/places/usePosition';
import { PLACE_KIND_LABELS } from '../../lib/placeFacts';
import type { Place } from '../../lib/places';
import { clearRecentSearches, useFinderHistoryStore } from '../../stores/finderHistoryStore';
import { showLandUnit, showPlace, submitQuery } from '../../stores/finderStore';
import { createStyleHook } from '../../styles/theme';
import { radii, shadows, spacing } from '../../styles/tokens';
import { joinDetails } from '../../utils/text';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Icon } from '../common/Icon';
import { Row } from '../common/Stack';
import { PlacePin } from '../places/PlacePin';
import { SuggestionRow } from './SuggestionRow';

const MAX_SUGGESTION_COUNT = 6;
/** The share of the screen between the search field and the keyboard. */
const MAX_HEIGHT_RATIO = 0.41;

function SuggestionPanel({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const maxHeight = useSafeAreaFrame().height * MAX_HEIGHT_RATIO;
  return (
    <View style={[styles.panel, { maxHeight }]}>
      <ScrollView keyboardShouldPersistTaps="handled">{children}</ScrollView>
    </View>
  );
}

export function RecentSearches(): ReactElement | null {
  const styles = useStyles();
  const recentSearches = useFinderHistoryStore((state) => state.recentSearches);
  if (recentSearches.length === 0) {
    return null;
  }
  return (
    <SuggestionPanel>
      <Row isWrapping justify="space-between" style={styles.heading}>
        <AppText role="heading" variant="detailStrong" color="textMuted">
          Recent searches
        </AppText>
        <Button label="Clear" variant="text" onPress={clearRecentSearches} />
      </Row>
      {recentSearches.map((text) => (
        <SuggestionRow
          key={text}
          leading={<Icon name="history" color="textMuted" />}
          title={text}
          onPress={() => submitQuery(text)}
        />
      ))}
    </SuggestionPanel>
  );
}

function PlaceSuggestion({ place }: { place: Place }): ReactElement {
  const distance = useDistanceLabel(place);
  return (
    <SuggestionRow
      leading={<PlacePin kind={place.kind} />}
      title={place.name}
      description={joinDetails([PLACE_KIND_LABELS[place.kind], distance, place.landUnit?.name])}
      onPress={() => showPlace(place)}
    />
  );
}

interface SearchSuggestionsProps {
  query: string;
  places: Place[];
}

export function SearchSuggestions({ query, places }: SearchSuggestionsProps): ReactElement | null {
  const landUnits = useLandUnitSuggestions(query);
  if (landUnits.length === 0 && places.length === 0) {
    return null;
  }
  return (
    <SuggestionPanel>
      {landUnits.map((landUnit) => (
        <SuggestionRow
          key={landUnit.id}
          leading={<Icon name="forest" size={26} color="secondary" />}
          title={landUnit.name}
          description={landUnit.agency}
          onPress={() => showLandUnit(landUnit)}
        />
      ))}
      {places.slice(0, MAX_SUGGESTION_COUNT - landUnits.length).map((place) => (
        <PlaceSuggestion key={place.id} place={place} />
      ))}
    </SuggestionPanel>
  );
}

const useStyles = createStyleHook((colors) => ({
  panel: {
    marginVertical: spacing.xs,
    paddingVertical: 6,
    borderRadius: radii.sheet,
    backgroundColor: colors.floatingSurface,
    boxShadow: shadows.floating,
  },
  heading: { paddingLeft: spacing.lg, paddingRight: spacing.xs },
}));
