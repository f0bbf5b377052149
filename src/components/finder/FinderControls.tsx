import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { REGION_ZOOM } from '../../hooks/places/useFinderCamera';
import type { PlaceResults } from '../../hooks/places/usePlaceResults';
import { showToast } from '../../lib/toast';
import { setLocationPromptDismissed } from '../../stores/finderHistoryStore';
import {
  followNextPosition,
  requestCamera,
  setView,
  useFinderStore,
} from '../../stores/finderStore';
import { useLocationStore } from '../../stores/locationStore';
import { createStyleHook, useTheme } from '../../styles/theme';
import { radii, shadows, spacing, TOUCH_TARGET_SIZE } from '../../styles/tokens';
import { formatCount } from '../../utils/text';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Column, Row } from '../common/Stack';
import { Touchable } from '../common/Touchable';
import { SOS_BUTTON_SIZE, SosButton } from '../emergency/SosButton';

const EMPTY_MAP_HINTS: Record<PlaceResults['mode'], string> = {
  idle: 'Search or pick an activity to see places',
  area: 'No places here. Zoom out or change your filters.',
  name: 'No places match. Try another name or fewer filters.',
  saved: 'None of your saved places match.',
};

function recenterMap(): void {
  const { permission, position } = useLocationStore.getState();
  if (position) {
    const zoom = Math.max(REGION_ZOOM, useFinderStore.getState().viewport?.zoom ?? 0);
    requestCamera({ center: position, zoom });
  } else if (permission === 'granted') {
    followNextPosition();
    showToast('Still looking for your position. A clear view of the sky helps.');
  } else {
    setLocationPromptDismissed(false);
  }
}

function ViewToggle({ results }: { results: PlaceResults }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const isMapVisible = useFinderStore((state) => state.view === 'map');
  const { isLoading, totalCount, hasMoreMatches } = results;
  const listText = isLoading
    ? 'List'
    : `List · ${totalCount.toLocaleString('en-US')}${hasMoreMatches ? '+' : ''}`;
  const listLabel = isLoading ? 'Show list' : `Show list of ${formatCount(totalCount, 'place')}`;
  return (
    <Touchable
      aria-label={isMapVisible ? listLabel : 'Show map'}
      onPress={() => setView(isMapVisible ? 'list' : 'map')}
      style={[styles.inverse, styles.toggle]}
    >
      {isMapVisible && isLoading ? (
        <ActivityIndicator aria-hidden color={colors.onInverseSurface} />
      ) : (
        <Icon
          name={isMapVisible ? 'format-list-bulleted' : 'map-outline'}
          size={20}
          color="onInverseSurface"
        />
      )}
      <AppText variant="detailStrong" color="onInverseSurface" style={styles.text}>
        {isMapVisible ? listText : 'Map'}
      </AppText>
    </Touchable>
  );
}

interface FinderControlsProps {
  results: PlaceResults;
  bottomInset: number;
}

/** The controls that float at the bottom of both the map and the list. */
export function FinderControls({ results, bottomInset }: FinderControlsProps): ReactElement {
  const styles = useStyles();
  const isMapVisible = useFinderStore((state) => state.view === 'map');
  const isAreaSearch = useFinderStore((state) => state.queryBbox !== undefined);
  const isMapEmpty = isMapVisible && !results.isLoading && results.totalCount === 0;
  return (
    <Row
      gap="sm"
      align="flex-end"
      justify="space-between"
      style={[styles.controls, { bottom: bottomInset }]}
    >
      {isMapEmpty ? (
        <Row aria-live="polite" style={[styles.inverse, styles.hint]}>
          <Icon
            name={results.mode === 'idle' ? 'gesture-tap' : 'map-search-outline'}
            color="onInverseSurface"
          />
          <AppText variant="detailStrong" color="onInverseSurface" style={styles.text}>
            {isAreaSearch ? 'No matches in this area.' : EMPTY_MAP_HINTS[results.mode]}
          </AppText>
        </Row>
      ) : (
        <>
          <View style={styles.spacer} />
          <ViewToggle results={results} />
        </>
      )}
      <Column gap="md" align="center">
        {isMapVisible && bottomInset === 0 && (
          <IconButton
            icon="crosshairs-gps"
            label="Show my position"
            variant="floating"
            onPress={recenterMap}
          />
        )}
        <SosButton />
      </Column>
    </Row>
  );
}

const useStyles = createStyleHook((colors) => ({
  controls: {
    position: 'absolute',
    width: '100%',
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg + spacing.xs,
    pointerEvents: 'box-none',
  },
  spacer: { width: SOS_BUTTON_SIZE },
  inverse: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: colors.inverseSurface,
    boxShadow: shadows.floating,
  },
  toggle: { marginBottom: spacing.xs, borderRadius: radii.pill },
  hint: { maxWidth: 250, borderRadius: radii.card },
  text: { flexShrink: 1 },
}));
