import { useState, type ReactElement } from 'react';
import { useDeleteUnsentPhoto } from '../../hooks/photos/usePhotoQueue';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { IconButton } from '../common/IconButton';

/** Deletes a photo that the server has refused, after a confirmation. */
export function DeletePhotoButton({ clientId }: { clientId: string }): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const deletePhoto = useDeleteUnsentPhoto();
  return (
    <>
      <IconButton
        icon="trash-can-outline"
        label="Delete photo"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        isDestructive
        title="Delete this photo?"
        message="It was never uploaded, so Trailhail can’t bring it back. Any copy in your photo library stays."
        confirmLabel="Delete"
        dismissLabel="Keep photo"
        onConfirm={() => {
          setIsConfirming(false);
          void deletePhoto(clientId);
        }}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
