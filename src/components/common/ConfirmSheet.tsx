import type { ReactElement, ReactNode } from 'react';
import { AppText } from './AppText';
import { Button } from './Button';
import { ErrorNotice } from './ErrorNotice';
import { ModalSheet } from './ModalSheet';

interface ConfirmSheetProps {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  dismissLabel: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  disabledReason?: string | null;
  error?: Error | null;
  onConfirm(): void;
  onClose(): void;
  children?: ReactNode;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  dismissLabel,
  isDestructive,
  isLoading,
  disabledReason,
  error,
  onConfirm,
  children,
  ...sheetProps
}: ConfirmSheetProps): ReactElement {
  return (
    <ModalSheet {...sheetProps}>
      <AppText color="textMuted">{message}</AppText>
      {children}
      <ErrorNotice error={error} />
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        isLoading={isLoading}
        disabledReason={disabledReason}
        onPress={onConfirm}
      />
      <Button
        label={dismissLabel}
        variant="outline"
        isDisabled={isLoading}
        onPress={sheetProps.onClose}
      />
    </ModalSheet>
  );
}
