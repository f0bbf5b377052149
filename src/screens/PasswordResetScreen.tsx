import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { ResetConfirmationForm, ResetRequestForm } from '../components/account/PasswordResetForms';
import { Screen } from '../components/common/Screen';

export function PasswordResetScreen({
  route,
}: StaticScreenProps<{ email?: string }>): ReactElement {
  const [recipientEmail, setRecipientEmail] = useState<string | null>(null);
  return (
    <Screen title="Reset password">
      {recipientEmail === null ? (
        <ResetRequestForm email={route.params.email ?? ''} onSent={setRecipientEmail} />
      ) : (
        <ResetConfirmationForm email={recipientEmail} />
      )}
    </Screen>
  );
}
