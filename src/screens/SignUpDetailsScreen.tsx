import type { ReactElement } from 'react';
import { FormIntroduction } from '../components/account/FormIntroduction';
import { PersonalDetailsForm } from '../components/account/PersonalDetailsForm';
import { SignUpProgress } from '../components/account/SignUpProgress';
import { Button } from '../components/common/Button';
import { Screen } from '../components/common/Screen';
import { useSignOut } from '../hooks/account/useAccount';
import { usePersonalDetailsForm } from '../hooks/account/usePersonalDetailsForm';

export function SignUpDetailsScreen(): ReactElement {
  const detailsForm = usePersonalDetailsForm();
  const signOut = useSignOut();
  return (
    <Screen
      title="About you"
      backButton="none"
      headerTrailing={<Button label="Sign out" variant="text" onPress={signOut} />}
    >
      <SignUpProgress currentStep={2} />
      <PersonalDetailsForm submitLabel="Continue" {...detailsForm}>
        <FormIntroduction
          title="Who’s heading out?"
          message="Your guide needs a name to look for at the trailhead."
        />
      </PersonalDetailsForm>
    </Screen>
  );
}
