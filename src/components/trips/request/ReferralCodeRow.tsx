import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet, TextInput } from 'react-native';
import type { ReferralStatus } from '../../../hooks/trips/useTripRequestForm';
import type { TripDraft } from '../../../lib/tripDraft';
import { useTheme } from '../../../styles/theme';
import { spacing, textVariants } from '../../../styles/tokens';
import { AppText } from '../../common/AppText';
import { Icon } from '../../common/Icon';
import { IconButton } from '../../common/IconButton';
import { ListRow } from '../../common/ListRow';
import { Column, Row } from '../../common/Stack';

const MAX_CODE_LENGTH = 100;

interface ReferralCodeRowProps {
  control: Control<TripDraft>;
  status: ReferralStatus;
}

export function ReferralCodeRow({ control, status }: ReferralCodeRowProps): ReactElement {
  const { colors, scheme } = useTheme();
  const { field, fieldState } = useController({ control, name: 'referralCode' });
  const error = status === 'notFound' ? 'Code not found' : fieldState.error?.message;
  const input = (
    <Row isFlexible gap="xs">
      <TextInput
        ref={field.ref}
        aria-label="Referral code"
        accessibilityHint={error}
        value={field.value}
        placeholder="Optional"
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.secondary}
        keyboardAppearance={scheme}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
        maxLength={MAX_CODE_LENGTH}
        maxFontSizeMultiplier={2}
        onChangeText={field.onChange}
        style={[styles.input, { color: status === 'found' ? colors.success : colors.text }]}
      />
      {status === 'found' && <Icon name="check-circle" size={20} color="success" />}
      {error && (
        <IconButton
          icon="close-circle"
          label="Clear the referral code"
          variant="plain"
          color="textMuted"
          onPress={() => field.onChange('')}
          style={styles.clearButton}
        />
      )}
    </Row>
  );
  return (
    <Column>
      <ListRow icon="ticket-outline" label="Referral code" trailing={input} />
      {error && (
        <AppText role="alert" variant="detail" color="danger" align="right" style={styles.error}>
          {error}
        </AppText>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 54,
    padding: 0,
    fontSize: textVariants.body.fontSize,
    textAlign: 'right',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  clearButton: { marginLeft: -spacing.xs, marginRight: -spacing.md },
  error: { marginTop: -spacing.sm, marginBottom: spacing.md },
});
