import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useDraftReview, type PhotoDraft } from '../../hooks/photos/usePhotoDraft';
import { useSharePhoto } from '../../hooks/photos/usePhotoExport';
import { Button } from '../common/Button';
import { ScreenFooter } from '../common/ScreenFooter';
import { Row } from '../common/Stack';
import { LibraryDeniedNotice } from './LibraryDeniedNotice';
import { ZoomablePhoto } from './ZoomablePhoto';

interface PhotoReviewProps {
  draft: PhotoDraft;
  onDecided(): void;
}

export function PhotoReview({ draft, onDecided }: PhotoReviewProps): ReactElement {
  const { saveDraft, discardDraft } = useDraftReview(draft, onDecided);
  const sharing = useSharePhoto();
  return (
    <>
      <ZoomablePhoto uri={draft.fileUri} label="Your photo, stamped with the place and date" />
      <ScreenFooter>
        <LibraryDeniedNotice />
        <Row isWrapping gap="md">
          <Button
            label="Retake"
            icon="camera-retake-outline"
            variant="outline"
            onPress={discardDraft}
            style={styles.action}
          />
          <Button
            label="Share"
            icon="share-variant-outline"
            variant="outline"
            isLoading={sharing.isPending}
            onPress={() => sharing.mutate(draft.fileUri)}
            style={styles.action}
          />
        </Row>
        <Button label="Save to trip" icon="check" onPress={saveDraft} />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1, minWidth: '45%' } });
