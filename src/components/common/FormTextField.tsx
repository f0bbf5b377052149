import type { ReactElement } from 'react';
import { useController, type FieldValues, type UseControllerProps } from 'react-hook-form';
import { TextField, type TextFieldProps } from './TextField';

export interface FormTextFieldProps<Values extends FieldValues>
  extends TextFieldProps, Pick<UseControllerProps<Values>, 'control' | 'name' | 'rules'> {
  /** Rewrites the text on each keystroke, for example to insert separators. */
  formatInput?(text: string): string;
}

/** A `TextField` bound to a React Hook Form field. */
export function FormTextField<Values extends FieldValues>({
  control,
  name,
  rules,
  formatInput,
  ...fieldProps
}: FormTextFieldProps<Values>): ReactElement {
  const { field, fieldState } = useController({ control, name, rules });
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      error={fieldState.error?.message}
      onChangeText={(text) => field.onChange(formatInput ? formatInput(text) : text)}
      onBlur={field.onBlur}
      {...fieldProps}
    />
  );
}
