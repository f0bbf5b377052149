import BottomSheet, {
  BottomSheetView,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { usePlace } from '../../hooks/places/usePlace';
import { formatDriveTime } from '../../lib/placeFacts';
import type { Place } from '../../lib/places';
import { clearSelection, selectPlaces } from '../../stores/finderStore';
import { createStyleHook } from '../../styles/theme';
import { radii, shadows, spacing } from '../../styles/tokens';
import { Button } from '../common/Button';
import { PlaceSummary } from '../places/PlaceSummary';
import { RequestGuideRow } from '../places/RequestGuideRow';

interface PlacePreviewSheetProps {
  place: Place;
  /** Further places under the same pin. */
  otherPlaces: Place[];
  onHeightChange(height: number): void;
}

/** The library's own background announces itself to screen readers as an adjustable control. */
function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, useStyles().background]} />;
}

export function PlacePreviewSheet({
  place,
  otherPlaces,
  onHeightChange,
}: PlacePreviewSheetProps): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const { data: details } = usePlace(place.id);
  const openDetails = (): void => navigation.navigate('PlaceDetail', { placeId: place.id });
  return (
    <BottomSheet
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      enablePanDownToClose
      handleComponent={null}
      backgroundComponent={SheetBackground}
      onClose={clearSelection}
    >
      <BottomSheetView
        onAccessibilityEscape={clearSelection}
        onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}
        style={styles.content}
      >
        <View style={styles.handle} />
        <PlaceSummary
          place={place}
          nameVariant="subheading"
          driveTime={details && formatDriveTime(details)}
          onPress={openDetails}
        />
        <View style={styles.actions}>
          <RequestGuideRow place={place}>
            <Button
              label="Details"
              variant="outline"
              onPress={openDetails}
              style={styles.details}
            />
          </RequestGuideRow>
          {otherPlaces.length > 0 && (
            <Button
              label={`Next of ${otherPlaces.length + 1} places here`}
              icon="layers-outline"
              variant="text"
              onPress={() => selectPlaces([...otherPlaces, place])}
            />
          )}
        </View>
      </BottomSheetView>
    </BottomSheet>
  );
}

const useStyles = createStyleHook((colors) => ({
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
    boxShadow: shadows.sheet,
  },
  content: { paddingHorizontal: 6, paddingTop: spacing.sm, paddingBottom: spacing.md },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    borderRadius: radii.pill,
    backgroundColor: colors.divider,
  },
  actions: { paddingHorizontal: 10, paddingTop: spacing.xs },
  details: { flexGrow: 1 },
}));
