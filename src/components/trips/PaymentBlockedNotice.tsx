import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useUser } from '../../hooks/useUser';
import { Notice } from '../common/Notice';

/** Renders nothing unless a failed charge blocks the user's trips. */
export function PaymentBlockedNotice(): ReactElement | null {
  const navigation = useNavigation();
  if (!useUser().isPaymentBlocked) {
    return null;
  }
  return (
    <Notice
      tone="danger"
      title="A payment didn’t go through"
      message="New and scheduled trips can’t start until it does."
      action={{ label: 'Update card', onPress: () => navigation.navigate('AddCard') }}
    />
  );
}
