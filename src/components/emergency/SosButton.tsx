import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { createStyleHook } from '../../styles/theme';
import { radii, shadows } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';

export const SOS_BUTTON_SIZE = 56;

/** The floating button that opens the Emergency screen. */
export function SosButton({ style }: { style?: StyleProp<ViewStyle> }): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Touchable
      aria-label="SOS"
      accessibilityHint="Opens the emergency screen"
      onPress={() => navigation.navigate('Emergency')}
      style={[styles.button, style]}
    >
      <AppText variant="button" color="onSos" allowFontScaling={false}>
        SOS
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  button: {
    width: SOS_BUTTON_SIZE,
    height: SOS_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.sos,
    boxShadow: shadows.floating,
  },
}));
