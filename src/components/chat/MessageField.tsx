import { useState, type ReactElement } from 'react';
import { TextInput, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { createStyleHook, useTheme } from '../../styles/theme';
import { spacing, textVariants, TOUCH_TARGET_SIZE } from '../../styles/tokens';

/** Leaves room for the header and the keyboard on a small phone. Longer text scrolls. */
const MAX_HEIGHT_RATIO = 0.17;

/** Keeps scrolled text clear of the border. */
const BOX_PADDING = 6;

interface MessageFieldProps {
  value: string;
  isInvalid: boolean;
  onChangeText(text: string): void;
}

/** Has no `maxLength`, which counts UTF-16 units and truncates pasted text. */
export function MessageField({ isInvalid, ...inputProps }: MessageFieldProps): ReactElement {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const maxHeight = useSafeAreaFrame().height * MAX_HEIGHT_RATIO;
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.box, isFocused && styles.focused, isInvalid && styles.invalid]}>
      <TextInput
        multiline
        aria-label="Message"
        placeholder="Message"
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.secondary}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={2}
        hitSlop={BOX_PADDING}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, { maxHeight }]}
        {...inputProps}
      />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  box: {
    flex: 1,
    minHeight: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
    paddingVertical: BOX_PADDING,
    borderRadius: TOUCH_TARGET_SIZE / 2,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.secondary },
  invalid: { borderColor: colors.danger },
  input: {
    paddingHorizontal: spacing.lg,
    paddingVertical: 7,
    color: colors.text,
    fontSize: textVariants.body.fontSize,
    // The box's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
