import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StatusBar } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Place } from '../../lib/places';
import { createStyleHook } from '../../styles/theme';
import { shadows, spacing, TOUCH_TARGET_SIZE } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { Row } from '../common/Stack';
import { SavePlaceButton } from './SavePlaceButton';

export const DETAIL_HEADER_HEIGHT = TOUCH_TARGET_SIZE + 2 * spacing.sm;

interface PlaceDetailHeaderProps {
  place: Place;
  /** True once the photos have scrolled away, which turns the floating buttons into a title bar. */
  isOpaque: boolean;
}

export function PlaceDetailHeader({ place, isOpaque }: PlaceDetailHeaderProps): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const isOverPhoto = useIsFocused() && !isOpaque && place.photos.length > 0;
  const paddingTop = useSafeAreaInsets().top + spacing.sm;
  const variant = isOpaque ? 'surface' : 'floating';
  return (
    <Row
      gap="md"
      justify="space-between"
      style={[styles.header, isOpaque ? styles.opaque : styles.transparent, { paddingTop }]}
    >
      {isOverPhoto && <StatusBar barStyle="light-content" />}
      <IconButton icon="arrow-left" label="Back" variant={variant} onPress={navigation.goBack} />
      {isOpaque && (
        <AppText variant="subheading" numberOfLines={1} style={styles.title}>
          {place.name}
        </AppText>
      )}
      <SavePlaceButton place={place} variant={variant} />
    </Row>
  );
}

const useStyles = createStyleHook((colors) => ({
  header: {
    position: 'absolute',
    top: 0,
    zIndex: 1,
    width: '100%',
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
  transparent: { pointerEvents: 'box-none' },
  opaque: { backgroundColor: colors.background, boxShadow: shadows.chip },
  title: { flex: 1 },
}));
