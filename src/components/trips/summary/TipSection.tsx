import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import type { Feedback } from '../../../hooks/trips/useFeedbackForm';
import type { Trip } from '../../../lib/trips';
import { spacing, TOUCH_TARGET_SIZE } from '../../../styles/tokens';
import { formatCents } from '../../../utils/money';
import { parseTipCents } from '../../../utils/tipAmount';
import { AppText } from '../../common/AppText';
import { Button } from '../../common/Button';
import { FormTextField } from '../../common/FormTextField';
import { Notice } from '../../common/Notice';
import { OptionTiles } from '../../common/OptionTiles';
import { Column, Row } from '../../common/Stack';

const CUSTOM_OPTION = { value: 'custom', label: 'Other', caption: 'amount' } as const;

interface TipSectionProps {
  trip: Trip;
  control: Control<Feedback>;
}

export function TipSection({ trip, control }: TipSectionProps): ReactElement {
  const navigation = useNavigation();
  const choice = useController({ control, name: 'tipChoice' }).field;
  const presetOptions = trip.tipPresets.map(({ percent, amountCents }) => ({
    value: amountCents,
    label: `${percent}%`,
    caption: formatCents(amountCents),
  }));
  return (
    <>
      <Column>
        <Row justify="space-between" style={styles.header}>
          <AppText role="heading" variant="bodyStrong">
            Add a tip
          </AppText>
          {choice.value !== null && (
            <Button label="No tip" variant="text" onPress={() => choice.onChange(null)} />
          )}
        </Row>
        <OptionTiles<number | 'custom'>
          label="Tip"
          options={[...presetOptions, CUSTOM_OPTION]}
          value={choice.value}
          onChange={choice.onChange}
        />
      </Column>
      {choice.value === 'custom' && (
        <FormTextField
          control={control}
          name="customTip"
          label="Tip in dollars"
          rules={{
            validate: (_, { customTip, tipChoice }) =>
              tipChoice !== 'custom' ||
              parseTipCents(customTip) !== null ||
              'Enter an amount from $1 to $500.',
          }}
          hint="From $1 to $500."
          inputMode="decimal"
          autoFocus
        />
      )}
      {trip.tipStatus === 'failed' && (
        <Notice
          tone="danger"
          title="Your tip didn’t go through"
          message={trip.tipDeclineMessage ?? 'Your card was declined.'}
          action={{ label: 'Update card', onPress: () => navigation.navigate('AddCard') }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: TOUCH_TARGET_SIZE, marginTop: -spacing.sm, marginRight: -spacing.md },
});
