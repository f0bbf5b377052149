import type { ReactElement, ReactNode } from 'react';
import type { ServerForm } from '../../hooks/useServerForm';
import type { PersonalDetails } from '../../lib/account';
import { formatBirthDateInput, parseBirthDate } from '../../utils/birthDate';
import { FormTextField } from '../common/FormTextField';
import { ScreenBody } from '../common/ScreenBody';
import { SubmitFooter } from './SubmitFooter';

interface PersonalDetailsFormProps extends ServerForm<PersonalDetails> {
  submitLabel: string;
  children?: ReactNode;
}

export function PersonalDetailsForm({
  form,
  submitLabel,
  children,
  ...submission
}: PersonalDetailsFormProps): ReactElement {
  return (
    <>
      <ScreenBody>
        {children}
        <FormTextField
          control={form.control}
          name="name"
          label="Full name"
          rules={{ validate: (text) => text.trim() !== '' || 'Enter your name.' }}
          autoComplete="name"
          autoCapitalize="words"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('phone')}
        />
        <FormTextField
          control={form.control}
          name="phone"
          label="Phone"
          rules={{ required: 'Enter your phone number.' }}
          hint="Our operator gets it if you send an SOS."
          placeholder="(719) 555-0142"
          inputMode="tel"
          autoComplete="tel"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('birthDate')}
        />
        <FormTextField
          control={form.control}
          name="birthDate"
          label="Date of birth"
          rules={{
            validate: (text) =>
              parseBirthDate(text) !== null || 'Enter the month, day and year, like 07/04/1990.',
          }}
          formatInput={formatBirthDateInput}
          hint="Trailhail is for adults, 18 and up."
          placeholder="MM/DD/YYYY"
          inputMode="numeric"
          textContentType="birthdate"
          enterKeyHint="done"
          onSubmitEditing={submission.submitForm}
        />
      </ScreenBody>
      <SubmitFooter label={submitLabel} {...submission} />
    </>
  );
}
