import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useApi } from '../../hooks/useApi';
import { useServerForm } from '../../hooks/useServerForm';
import { confirmPasswordReset, requestPasswordReset } from '../../lib/account';
import { getErrorMessage } from '../../lib/apiErrors';
import { showToast } from '../../lib/toast';
import { startSession } from '../../stores/sessionStore';
import { Button } from '../common/Button';
import { FormTextField } from '../common/FormTextField';
import { ScreenBody } from '../common/ScreenBody';
import { FormIntroduction } from './FormIntroduction';
import { EmailField, PasswordField } from './LoginFields';
import { SubmitFooter } from './SubmitFooter';

interface ResetRequestFormProps {
  email: string;
  onSent(email: string): void;
}

export function ResetRequestForm({ email, onSent }: ResetRequestFormProps): ReactElement {
  const api = useApi();
  const { form, ...submission } = useServerForm({
    defaultValues: { email },
    sendValues: (values: { email: string }) => requestPasswordReset(api, values.email),
    onSuccess: (_, values) => onSent(values.email.trim()),
  });
  return (
    <>
      <ScreenBody>
        <FormIntroduction
          title="Let’s get you back in"
          message="We’ll email you a code for choosing a new password."
        />
        <EmailField
          control={form.control}
          name="email"
          enterKeyHint="send"
          onSubmitEditing={submission.submitForm}
        />
      </ScreenBody>
      <SubmitFooter label="Send code" {...submission} />
    </>
  );
}

export function ResetConfirmationForm({ email }: { email: string }): ReactElement {
  const api = useApi();
  const { form, ...submission } = useServerForm({
    defaultValues: { code: '', password: '' },
    sendValues: (values: { code: string; password: string }) =>
      confirmPasswordReset(api, { email, ...values }),
    onSuccess(credentials) {
      startSession(credentials);
      showToast('Your password is changed.');
    },
  });
  const resend = useMutation({
    mutationFn: () => requestPasswordReset(api, email),
    onSuccess: () => showToast('Check your email for a new code.'),
    onError: (error) => showToast(getErrorMessage(error)),
  });
  return (
    <>
      <ScreenBody>
        <FormIntroduction
          title="Check your email"
          message={`If ${email} has an account, a code is on its way. It works once and expires soon.`}
        />
        <FormTextField
          control={form.control}
          name="code"
          label="Code"
          rules={{ required: 'Enter the code from the email.' }}
          inputMode="numeric"
          autoComplete="one-time-code"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <PasswordField
          control={form.control}
          name="password"
          label="New password"
          isNewPassword
          onSubmitEditing={submission.submitForm}
        />
        <Button
          label="Send another email"
          variant="text"
          isLoading={resend.isPending}
          onPress={resend.mutate}
        />
      </ScreenBody>
      <SubmitFooter label="Change password" {...submission} />
    </>
  );
}
