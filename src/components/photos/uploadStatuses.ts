import type { GalleryPhoto, UploadStatus } from '../../lib/photos';
import type { IconName } from '../common/Icon';
import type { Tone } from '../common/tones';

export const UPLOAD_STATUSES: Record<UploadStatus, { label: string; icon: IconName; tone: Tone }> =
  {
    waiting: { label: 'Waiting to upload', icon: 'clock-outline', tone: 'info' },
    uploading: { label: 'Uploading', icon: 'cloud-upload-outline', tone: 'info' },
    refused: { label: 'Not uploaded', icon: 'alert-circle-outline', tone: 'danger' },
    uploaded: { label: 'Uploaded', icon: 'cloud-check-outline', tone: 'success' },
  };

export function countPhotos(photos: GalleryPhoto[], ...statuses: UploadStatus[]): number {
  return photos.filter(({ uploadStatus }) => statuses.includes(uploadStatus)).length;
}
