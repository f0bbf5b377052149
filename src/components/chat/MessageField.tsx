import { useState, type ReactElement } from 'react';
import { TextInput } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { createStyleHook, useTheme } from '../../styles/theme';
import { spacing, textVariants, TOUCH_TARGET_SIZE } from '../../styles/tokens';

/** Leaves room for the header and the keyboard on a small phone. Longer text scrolls. */
const MAX_HEIGHT_RATIO = 0.17;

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
    <TextInput
      multiline
      aria-label="Message"
      placeholder="Message"
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.secondary}
      keyboardAppearance={scheme}
      maxFontSizeMultiplier={2}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      style={[
        styles.input,
        isFocused && styles.focused,
        isInvalid && styles.invalid,
        { maxHeight },
      ]}
      {...inputProps}
    />
  );
}

const useStyles = createStyleHook((colors) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: spacing.lg,
    paddingVertical: 13,
    borderRadius: TOUCH_TARGET_SIZE / 2,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
    color: colors.text,
    fontSize: textVariants.body.fontSize,
    // The border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  focused: { borderColor: colors.secondary },
  invalid: { borderColor: colors.danger },
}));
