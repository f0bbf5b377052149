import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { SOS_BUTTON_SIZE } from '../components/emergency/SosButton';
import { FinderControls } from '../components/finder/FinderControls';
import { FinderHeader } from '../components/finder/FinderHeader';
import { FinderMap } from '../components/finder/FinderMap';
import { PlacePreviewSheet } from '../components/finder/PlacePreviewSheet';
import { ResultList } from '../components/finder/ResultList';
import { useFinderBackButton } from '../hooks/places/useFinderBackButton';
import { usePlaceResults } from '../hooks/places/usePlaceResults';
import { useFinderStore } from '../stores/finderStore';
import { createStyleHook } from '../styles/theme';
import { spacing } from '../styles/tokens';

const ESTIMATED_PREVIEW_HEIGHT = 192;

/** The Map tab: one search, shown as a map or as a list. */
export function PlaceFinderScreen(): ReactElement {
  const styles = useStyles();
  const results = usePlaceResults();
  const isListVisible = useFinderStore((state) => state.view === 'list');
  const [selectedPlace, ...otherPlaces] = useFinderStore((state) => state.selectedPlaces);
  const [previewHeight, setPreviewHeight] = useState(0);
  const bottomInset = selectedPlace ? previewHeight || ESTIMATED_PREVIEW_HEIGHT : 0;
  useFinderBackButton();

  return (
    <View style={styles.screen}>
      <FinderMap results={results} bottomInset={bottomInset} />
      <View style={isListVisible ? styles.listLayer : styles.mapLayer}>
        <FinderHeader results={results} />
        {isListVisible && <ResultList results={results} />}
      </View>
      <FinderControls results={results} bottomInset={bottomInset} />
      {selectedPlace && (
        <PlacePreviewSheet
          place={selectedPlace}
          otherPlaces={otherPlaces}
          onHeightChange={setPreviewHeight}
        />
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  screen: { flex: 1 },
  mapLayer: { flex: 1, paddingBottom: SOS_BUTTON_SIZE + spacing.xl, pointerEvents: 'box-none' },
  listLayer: { flex: 1, backgroundColor: colors.background },
}));
