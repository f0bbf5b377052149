import type { ReactElement } from 'react';
import { CardSetupLayout } from '../components/account/CardSetupLayout';
import { SignUpProgress } from '../components/account/SignUpProgress';
import { Button } from '../components/common/Button';
import { Screen } from '../components/common/Screen';
import { skipCardStep } from '../stores/sessionStore';

export function SignUpCardScreen(): ReactElement {
  return (
    <Screen
      title="Add a card"
      backButton="none"
      headerTrailing={<Button label="Skip for now" variant="text" onPress={skipCardStep} />}
    >
      <SignUpProgress currentStep={3} />
      <CardSetupLayout />
    </Screen>
  );
}
