import type { ReactElement, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { createStyleHook, useTheme } from '../../styles/theme';
import { radii, shadows, spacing, textVariants, TOUCH_TARGET_SIZE } from '../../styles/tokens';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Column, Row } from './Stack';

/** The server's limit for a search query. */
const MAX_QUERY_LENGTH = 200;

interface SearchFieldProps extends TextInputProps {
  ref?: Ref<TextInput>;
  label: string;
  value: string;
  /** Draws a shadow, for use over a map. */
  isFloating?: boolean;
  /** Replaces the magnifier icon. */
  leading?: ReactElement;
  onChangeText(text: string): void;
}

export function SearchField({
  label,
  isFloating,
  leading,
  ...inputProps
}: SearchFieldProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Row style={[styles.field, isFloating && styles.floating]}>
      <Column align="center" style={styles.leading}>
        {leading ?? <Icon name="magnify" size={24} color="textMuted" />}
      </Column>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.secondary}
        autoCorrect={false}
        autoComplete="off"
        enterKeyHint="search"
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={2}
        style={styles.input}
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          variant="plain"
          color="textMuted"
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </Row>
  );
}

const useStyles = createStyleHook((colors) => ({
  field: { borderRadius: radii.pill, backgroundColor: colors.surface },
  floating: { backgroundColor: colors.floatingSurface, boxShadow: shadows.floating },
  leading: { width: TOUCH_TARGET_SIZE },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET_SIZE,
    paddingLeft: 0,
    paddingRight: spacing.sm,
    fontSize: textVariants.body.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
