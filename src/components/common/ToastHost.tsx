import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import type { ToastAction } from '../../lib/toast';
import { createStyleHook } from '../../styles/theme';
import { radii, shadows, spacing, TOUCH_TARGET_SIZE } from '../../styles/tokens';
import { AppText } from './AppText';
import { Row } from './Stack';
import { Touchable } from './Touchable';

type ToastViewProps = ToastConfigParams<{ action?: ToastAction }>;

function ToastView({ text1, props, isVisible, hide }: ToastViewProps): ReactElement | null {
  const styles = useStyles();
  const { action } = props;
  if (!isVisible) {
    return null;
  }
  return (
    <Row gap="md" style={styles.toast}>
      <AppText role="alert" variant="detail" color="onInverseSurface" style={styles.message}>
        {text1}
      </AppText>
      {action && (
        <Touchable
          style={styles.action}
          onPress={() => {
            hide();
            action.onPress();
          }}
        >
          <AppText variant="bodyStrong" color="onInverseSurface">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </Row>
  );
}

const toastConfig: ToastConfig = { info: (params) => <ToastView {...params} /> };

/** Displays the messages of `showToast`. */
export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  return <Toast type="info" config={toastConfig} topOffset={insets.top + HEADER_CLEARANCE} />;
}

/** Keeps Back and SOS, which sit in the header row, pressable under a toast. */
const HEADER_CLEARANCE = 64;

const useStyles = createStyleHook((colors) => ({
  toast: {
    width: '92%',
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.inverseSurface,
    boxShadow: shadows.floating,
  },
  message: { flex: 1, paddingVertical: 14 },
  action: { minHeight: TOUCH_TARGET_SIZE, minWidth: TOUCH_TARGET_SIZE, justifyContent: 'center' },
}));
