import type { ReactElement } from 'react';
import { usePhotoLibrary } from '../../hooks/photos/usePhotoExport';
import { useServices } from '../../services/appServices';
import { Notice } from '../common/Notice';

/** Renders nothing unless the photo library permission is denied. */
export function LibraryDeniedNotice(): ReactElement | null {
  const { links } = useServices();
  if (!usePhotoLibrary().isDenied) {
    return null;
  }
  return (
    <Notice
      tone="neutral"
      message="Photo library access is off, so no copy goes there. You can still share."
      action={{ label: 'Settings', onPress: links.openSettings }}
    />
  );
}
