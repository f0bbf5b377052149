import { useMutation } from '@tanstack/react-query';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import { ApiError } from '../lib/apiErrors';

interface ServerFormOptions<Values, Result> {
  defaultValues: DefaultValues<Values>;
  sendValues(values: Values): Promise<Result>;
  onSuccess?(result: Result, values: Values): void;
}

export interface ServerForm<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  submitForm(): void;
  isPending: boolean;
  /** The latest failure, unless it is shown beside a field. */
  error: Error | null;
}

/** A form whose rules the server declares: each refused value gets the server's message. */
export function useServerForm<Values extends FieldValues, Result>({
  defaultValues,
  sendValues,
  onSuccess,
}: ServerFormOptions<Values, Result>): ServerForm<Values> {
  const form = useForm<Values>({ defaultValues });

  function listFieldErrors(error: Error | null): { name: Path<Values>; message: string }[] {
    const fieldErrors = error instanceof ApiError ? (error.problem.errors ?? []) : [];
    return fieldErrors.flatMap(({ field, userMessage }) =>
      userMessage && field in defaultValues
        ? [{ name: field as Path<Values>, message: userMessage }]
        : [],
    );
  }

  const mutation = useMutation({
    mutationFn: sendValues,
    onSuccess,
    onError: (error) =>
      listFieldErrors(error).forEach(({ name, message }, index) =>
        form.setError(name, { message }, { shouldFocus: index === 0 }),
      ),
  });

  return {
    form,
    submitForm() {
      if (!mutation.isPending) {
        void form.handleSubmit((values) => mutation.mutate(values))();
      }
    },
    isPending: mutation.isPending,
    error: listFieldErrors(mutation.error).length > 0 ? null : mutation.error,
  };
}
