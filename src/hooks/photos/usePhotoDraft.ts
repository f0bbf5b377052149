import { useNavigation } from '@react-navigation/native';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { v4 as createUuid } from 'uuid';
import { showToast } from '../../lib/toast';
import type { Trip } from '../../lib/trips';
import { renderPhoto } from '../../lib/watermark/renderPhoto';
import { buildPhotoPath } from '../../offline/photoFiles';
import { useServices } from '../../services/appServices';
import { getServerNow } from '../../stores/serverClockStore';
import { useUser } from '../useUser';
import { usePhotoLibrary, type LibraryCopyResult } from './usePhotoExport';
import { useDeleteUnsentPhoto, usePhotoQueue } from './usePhotoQueue';

export interface PhotoDraft {
  clientId: string;
  fileUri: string;
}

/** Resolves with the camera's base64 JPEG. */
type CapturePhoto = () => Promise<string>;

const SAVED_MESSAGES: Record<LibraryCopyResult, string> = {
  copied: 'Saved to your trip and your photo library.',
  denied: 'Saved to your trip.',
  failed: 'Saved to your trip, but we couldn’t add it to your photo library.',
};

/** Takes and watermarks a photo, and stores it before its review so that a crash loses nothing. */
export function useCreateDraft({
  id: tripId,
  place,
}: Trip): UseMutationResult<PhotoDraft, Error, CapturePhoto> {
  const navigation = useNavigation();
  const { photoFiles, loadGraphics } = useServices();
  const queue = usePhotoQueue();
  const userId = useUser().id;
  return useMutation({
    async mutationFn(capturePhoto) {
      const clientId = createUuid();
      const takenAt = getServerNow();
      const [capturedBase64, graphics] = await Promise.all([capturePhoto(), loadGraphics()]);
      const { full, thumbnail } = renderPhoto(graphics, capturedBase64, { place, takenAt });
      const fileUri = await photoFiles.writeFile(buildPhotoPath(userId, clientId, 'full'), full);
      await photoFiles.writeFile(buildPhotoPath(userId, clientId, 'thumbnail'), thumbnail);
      // An explorer who has left the screen in the meantime gets no review.
      const status = navigation.isFocused() ? 'draft' : 'queued';
      await queue.addItem({ clientId, tripId, takenAt: takenAt.toISOString(), status });
      return { clientId, fileUri };
    },
  });
}

interface DraftReview {
  saveDraft(): void;
  discardDraft(): void;
}

/** Only the first decision counts. Leaving the screen without one saves the draft. */
export function useDraftReview(
  { clientId, fileUri }: PhotoDraft,
  onDecided: () => void,
): DraftReview {
  const navigation = useNavigation();
  const { copyPhoto } = usePhotoLibrary();
  const queue = usePhotoQueue();
  const deletePhoto = useDeleteUnsentPhoto();
  const isDecidedRef = useRef(false);

  async function enqueueDraft(): Promise<void> {
    // A failed write leaves the stored draft, which the next launch enqueues.
    await Promise.allSettled([queue.updateItem(clientId, { status: 'queued' })]);
    showToast(SAVED_MESSAGES[await copyPhoto(fileUri)]);
  }

  function decideOnce(applyDecision: () => Promise<void>): void {
    if (!isDecidedRef.current) {
      isDecidedRef.current = true;
      void applyDecision();
      onDecided();
    }
  }

  const saveDraft = (): void => decideOnce(enqueueDraft);
  useEffect(() => navigation.addListener('beforeRemove', saveDraft));

  return { saveDraft, discardDraft: () => decideOnce(() => deletePhoto(clientId)) };
}
