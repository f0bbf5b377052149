import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import type { GalleryPhoto } from '../../lib/photos';
import { spacing } from '../../styles/tokens';
import { formatCount } from '../../utils/text';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { ErrorNotice } from '../common/ErrorNotice';
import { Skeleton, SkeletonBlock } from '../common/Skeleton';
import { Column, Row } from '../common/Stack';
import { PHOTO_ASPECT_RATIO } from './photoLayout';
import { PhotoTile } from './PhotoTile';
import { UploadNotices } from './UploadNotices';
import { countPhotos, UPLOAD_STATUSES } from './uploadStatuses';

const COLUMN_COUNT = 2;

interface PhotoGridProps {
  tripId: string;
  photos: GalleryPhoto[];
  /** The failure of the last request, after which `photos` may be incomplete. */
  error: Error | null;
  onRefresh(): Promise<unknown>;
}

export function PhotoGrid({ tripId, photos, error, onRefresh }: PhotoGridProps): ReactElement {
  const refreshProps = usePullToRefresh(onRefresh);
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.lg);
  return (
    <FlashList
      {...refreshProps}
      data={photos}
      numColumns={COLUMN_COUNT}
      keyExtractor={({ clientId }) => clientId}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: spacing.md, paddingBottom }}
      ListHeaderComponent={
        <Column gap="sm" style={styles.header}>
          <Row isWrapping gap="sm" justify="space-between">
            <AppText variant="bodyStrong">{formatCount(photos.length, 'photo')}</AppText>
            {countPhotos(photos, 'uploaded') === photos.length && (
              <Badge {...UPLOAD_STATUSES.uploaded} label="All uploaded" />
            )}
          </Row>
          <ErrorNotice error={error} onRetry={onRefresh} />
          <UploadNotices photos={photos} />
        </Column>
      }
      renderItem={({ item, index }) => (
        <PhotoTile tripId={tripId} photo={item} index={index} style={styles.tile} />
      )}
    />
  );
}

export function PhotoGridSkeleton(): ReactElement {
  const gridWidth = useSafeAreaFrame().width - 2 * spacing.md;
  const tileWidth = Math.floor(gridWidth / COLUMN_COUNT) - spacing.sm;
  return (
    <Skeleton style={styles.skeleton}>
      <SkeletonBlock width="30%" height={22} />
      <Row isWrapping gap="sm">
        {Array.from({ length: 2 * COLUMN_COUNT }, (_, index) => (
          <SkeletonBlock key={index} width={tileWidth} height={tileWidth / PHOTO_ASPECT_RATIO} />
        ))}
      </Row>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.xs, paddingVertical: spacing.sm },
  tile: { padding: spacing.xs },
  skeleton: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
