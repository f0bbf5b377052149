import { useState, type ReactElement } from 'react';
import { useDeleteAccount } from '../../hooks/account/useAccount';
import { useHasQueuedAlert } from '../../hooks/emergency/useAlerts';
import { useIsOnline } from '../../hooks/useIsOnline';
import { Button } from '../common/Button';
import { ConfirmSheet } from '../common/ConfirmSheet';

function useDisabledReason(): string | null {
  const isOnline = useIsOnline();
  const hasQueuedAlert = useHasQueuedAlert();
  if (!isOnline) {
    return 'You need a signal to delete your account.';
  }
  return hasQueuedAlert ? 'Your emergency alert has to be sent first.' : null;
}

export function DeleteAccountButton(): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useDeleteAccount();
  const disabledReason = useDisabledReason();
  return (
    <>
      <Button label="Delete account" variant="dangerText" onPress={() => setIsConfirming(true)} />
      <ConfirmSheet
        isVisible={isConfirming}
        isDestructive
        title="Delete your account?"
        message="This erases your details, trips, messages, photos and saved places, cancels your scheduled trips for free and removes your card. Anything you still owe is charged first. It can’t be undone."
        confirmLabel="Delete forever"
        dismissLabel="Keep my account"
        isLoading={deletion.isPending}
        error={deletion.error}
        disabledReason={disabledReason}
        onConfirm={deletion.mutate}
        onClose={() => {
          setIsConfirming(false);
          deletion.reset();
        }}
      />
    </>
  );
}
