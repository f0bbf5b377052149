import type { ReactElement } from 'react';
import { Button } from '../common/Button';
import { ErrorNotice } from '../common/ErrorNotice';
import { ScreenFooter } from '../common/ScreenFooter';

interface SubmitFooterProps {
  label: string;
  isPending: boolean;
  error: Error | null;
  submitForm(): void;
}

export function SubmitFooter({
  label,
  isPending,
  error,
  submitForm,
}: SubmitFooterProps): ReactElement {
  return (
    <ScreenFooter>
      <ErrorNotice error={error} onRetry={submitForm} />
      <Button label={label} isLoading={isPending} onPress={submitForm} />
    </ScreenFooter>
  );
}
