import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useApi } from '../../hooks/useApi';
import { useServerForm } from '../../hooks/useServerForm';
import { signIn, signUp, type LoginInput } from '../../lib/account';
import { startSession } from '../../stores/sessionStore';
import { Button } from '../common/Button';
import { ScreenBody } from '../common/ScreenBody';
import { EmailField, PasswordField } from './LoginFields';
import { SubmitFooter } from './SubmitFooter';

interface LoginFormProps {
  isNewAccount: boolean;
  defaultEmail?: string;
  children: ReactNode;
}

export function LoginForm({
  isNewAccount,
  defaultEmail = '',
  children,
}: LoginFormProps): ReactElement {
  const api = useApi();
  const navigation = useNavigation();
  const { form, ...submission } = useServerForm({
    defaultValues: { email: defaultEmail, password: '' },
    sendValues: (values: LoginInput) => (isNewAccount ? signUp : signIn)(api, values),
    onSuccess: startSession,
  });
  return (
    <>
      <ScreenBody>
        {children}
        <EmailField
          control={form.control}
          name="email"
          enterKeyHint="next"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <PasswordField
          control={form.control}
          name="password"
          isNewPassword={isNewAccount}
          onSubmitEditing={submission.submitForm}
        />
        <Button
          label={isNewAccount ? 'I already have an account' : 'Forgot your password?'}
          variant="text"
          onPress={() =>
            navigation.navigate(isNewAccount ? 'SignIn' : 'PasswordReset', {
              email: form.getValues('email'),
            })
          }
        />
      </ScreenBody>
      <SubmitFooter label={isNewAccount ? 'Continue' : 'Sign in'} {...submission} />
    </>
  );
}
