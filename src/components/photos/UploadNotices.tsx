import type { ReactElement } from 'react';
import type { GalleryPhoto } from '../../lib/photos';
import { formatCount } from '../../utils/text';
import { Notice } from '../common/Notice';
import { countPhotos, UPLOAD_STATUSES } from './uploadStatuses';

/** Explains the status icons of `photos`. Renders nothing when all of them are uploaded. */
export function UploadNotices({ photos }: { photos: GalleryPhoto[] }): ReactElement {
  const pendingCount = countPhotos(photos, 'waiting', 'uploading');
  const refusedCount = countPhotos(photos, 'refused');
  const isUploading = countPhotos(photos, 'uploading') > 0;
  const pendingLabel = formatCount(pendingCount, 'photo');
  return (
    <>
      {pendingCount > 0 && (
        <Notice
          tone="info"
          icon={UPLOAD_STATUSES[isUploading ? 'uploading' : 'waiting'].icon}
          title={isUploading ? `Uploading ${pendingLabel}` : `${pendingLabel} waiting to upload`}
          message="Saved on this phone. Uploads continue whenever the app is open and has a signal."
        />
      )}
      {refusedCount > 0 && (
        <Notice
          tone="danger"
          title={`${formatCount(refusedCount, 'photo')} not uploaded`}
          message="Open a photo with this mark to see why."
        />
      )}
    </>
  );
}
