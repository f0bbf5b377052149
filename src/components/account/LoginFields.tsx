import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { FormTextField, type FormTextFieldProps } from '../common/FormTextField';
import { IconButton } from '../common/IconButton';

type FieldProps<Values extends FieldValues> = Omit<FormTextFieldProps<Values>, 'label'>;

export function EmailField<Values extends FieldValues>(props: FieldProps<Values>): ReactElement {
  return (
    <FormTextField
      label="Email"
      rules={{ required: 'Enter your email address.' }}
      placeholder="you@example.com"
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      submitBehavior="submit"
      {...props}
    />
  );
}

export function PasswordField<Values extends FieldValues>({
  label = 'Password',
  isNewPassword,
  ...fieldProps
}: FieldProps<Values> & { label?: string; isNewPassword: boolean }): ReactElement {
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <FormTextField
      label={label}
      rules={{ required: isNewPassword ? 'Choose a password.' : 'Enter your password.' }}
      hint={isNewPassword ? 'At least 8 characters.' : undefined}
      secureTextEntry={!isRevealed}
      autoComplete={isNewPassword ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="done"
      trailing={
        <IconButton
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          label={isRevealed ? 'Hide characters' : 'Show characters'}
          variant="plain"
          color="textMuted"
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...fieldProps}
    />
  );
}
