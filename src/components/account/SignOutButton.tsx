import { useState, type ReactElement } from 'react';
import { useSignOut } from '../../hooks/account/useAccount';
import { useUnsentMessageCount } from '../../hooks/chat/useUnsentMessageCount';
import { useHasQueuedAlert } from '../../hooks/emergency/useAlerts';
import { useUnsentPhotoCount } from '../../hooks/photos/useUnsentPhotoCount';
import { formatCount } from '../../utils/text';
import { Button } from '../common/Button';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { Notice } from '../common/Notice';

export function SignOutButton(): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const signOut = useSignOut();
  const messageCount = useUnsentMessageCount();
  const photoCount = useUnsentPhotoCount();
  const hasQueuedAlert = useHasQueuedAlert();
  const unsentItems = [
    messageCount > 0 && formatCount(messageCount, 'unsent message'),
    photoCount > 0 && formatCount(photoCount, 'unsent photo'),
  ].filter(Boolean);
  return (
    <>
      <Button
        label="Sign out"
        variant="outline"
        icon="logout"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        isDestructive={unsentItems.length > 0}
        title="Sign out?"
        message="Your saved places and trips are removed from this phone until you sign in again, which takes a signal."
        confirmLabel="Sign out"
        dismissLabel="Stay signed in"
        onConfirm={signOut}
        onClose={() => setIsConfirming(false)}
      >
        {unsentItems.length > 0 && (
          <Notice tone="warning" message={`You’ll lose ${unsentItems.join(' and ')}.`} />
        )}
        {hasQueuedAlert && (
          <Notice
            tone="warning"
            message="Your emergency alert hasn’t been sent yet. We’ll keep trying while the app is open."
          />
        )}
      </ConfirmSheet>
    </>
  );
}
