import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { FormIntroduction } from '../components/account/FormIntroduction';
import { LoginForm } from '../components/account/LoginForm';
import { Screen } from '../components/common/Screen';

export function SignInScreen({ route }: StaticScreenProps<{ email?: string }>): ReactElement {
  return (
    <Screen title="Sign in">
      <LoginForm isNewAccount={false} defaultEmail={route.params.email}>
        <FormIntroduction
          title="Welcome back"
          message="Your trips, saved places and favorite guides are waiting."
        />
      </LoginForm>
    </Screen>
  );
}
