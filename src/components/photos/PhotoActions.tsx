import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { usePhotoLibrary, useSharePhoto } from '../../hooks/photos/usePhotoExport';
import { usePhotoQueue } from '../../hooks/photos/usePhotoQueue';
import { usePhotoUri } from '../../hooks/photos/usePhotoUri';
import type { GalleryPhoto } from '../../lib/photos';
import { showToast } from '../../lib/toast';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { Notice } from '../common/Notice';
import { ScreenFooter } from '../common/ScreenFooter';
import { Row } from '../common/Stack';
import { LibraryDeniedNotice } from './LibraryDeniedNotice';

const COPY_MESSAGES = {
  copied: 'Added to your photo library.',
  denied: 'Trailhail isn’t allowed to add to your photo library.',
  failed: 'We couldn’t add it to your photo library. Please try again.',
};

function ExportButtons({ fileUri }: { fileUri: string }): ReactElement {
  const sharing = useSharePhoto();
  const { isDenied, copyPhoto } = usePhotoLibrary();
  const copying = useMutation({
    mutationFn: () => copyPhoto(fileUri),
    onSuccess: (result) => showToast(COPY_MESSAGES[result]),
  });
  return (
    <Row gap="md">
      <Button
        label="Share"
        icon="share-variant-outline"
        isLoading={sharing.isPending}
        onPress={() => sharing.mutate(fileUri)}
        style={styles.share}
      />
      {!isDenied && (
        <IconButton
          icon="tray-arrow-down"
          label="Add to photo library"
          isDisabled={copying.isPending}
          onPress={copying.mutate}
        />
      )}
    </Row>
  );
}

export function PhotoActions({ photo }: { photo: GalleryPhoto }): ReactElement {
  const queue = usePhotoQueue();
  const { data: fileUri, isError, isPending, refetch } = usePhotoUri(photo, 'full');
  const retryUpload = (): Promise<void> =>
    queue.updateItem(photo.clientId, { status: 'queued', refusalMessage: undefined });
  return (
    <ScreenFooter>
      {photo.refusalMessage !== undefined && (
        <Notice
          tone="danger"
          message={photo.refusalMessage}
          action={{ label: 'Retry', onPress: retryUpload }}
        />
      )}
      {isError && photo.uploadStatus === 'uploaded' && (
        <Notice
          tone="warning"
          message="We couldn’t download the full photo. Check your signal to view or share it."
          action={{ label: 'Retry', onPress: refetch }}
        />
      )}
      {!isError && <LibraryDeniedNotice />}
      {isPending && <Button isLoading label="Loading photo" onPress={refetch} />}
      {fileUri !== undefined && <ExportButtons fileUri={fileUri} />}
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({ share: { flex: 1 } });
