import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { CardSetupLayout } from '../components/account/CardSetupLayout';
import { Screen } from '../components/common/Screen';
import { useUser } from '../hooks/useUser';

export function AddCardScreen(): ReactElement {
  const navigation = useNavigation();
  const hasCard = useUser().cardLast4 !== null;

  function closeScreen(): void {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <Screen title={hasCard ? 'Replace card' : 'Add a card'}>
      <CardSetupLayout onSaved={closeScreen} />
    </Screen>
  );
}
