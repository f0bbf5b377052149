import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { createStyleHook, useTheme } from '../../styles/theme';
import { radii, spacing, textVariants } from '../../styles/tokens';
import { AppText } from './AppText';
import { Column, Row } from './Stack';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  hint?: string;
  error?: string;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  error,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const footnote = error ?? hint;
  return (
    <Column gap="xs">
      <AppText variant="detailStrong">{label}</AppText>
      <Row style={[styles.box, isFocused && styles.focused, error !== undefined && styles.invalid]}>
        <TextInput
          aria-label={label}
          accessibilityHint={footnote}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.secondary}
          // iOS scrolls the parent to the caret only when a multiline input does not scroll itself.
          scrollEnabled={!inputProps.multiline}
          style={[styles.input, inputProps.multiline && styles.multiline]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {trailing}
      </Row>
      {footnote !== undefined && (
        <AppText
          variant="detail"
          color={error ? 'danger' : 'textMuted'}
          role={error ? 'alert' : undefined}
        >
          {footnote}
        </AppText>
      )}
    </Column>
  );
}

const useStyles = createStyleHook((colors) => ({
  box: {
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.background,
  },
  focused: { borderColor: colors.secondary, boxShadow: `0 0 0 1px ${colors.secondary}` },
  invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    fontSize: textVariants.body.fontSize,
    color: colors.text,
    // The surrounding box draws the focus ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 76, textAlignVertical: 'top' },
}));
