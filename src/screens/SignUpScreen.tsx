import type { ReactElement } from 'react';
import { FormIntroduction } from '../components/account/FormIntroduction';
import { LoginForm } from '../components/account/LoginForm';
import { SignUpProgress } from '../components/account/SignUpProgress';
import { Screen } from '../components/common/Screen';

export function SignUpScreen(): ReactElement {
  return (
    <Screen title="Create account">
      <SignUpProgress currentStep={1} />
      <LoginForm isNewAccount>
        <FormIntroduction
          title="Go with a local"
          message="Pick a place on public land, and a background-checked guide meets you there."
        />
      </LoginForm>
    </Screen>
  );
}
