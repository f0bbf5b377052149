import type { ReactElement } from 'react';
import { Image } from 'react-native';
import { useServices } from '../../services/appServices';
import { resolveServerUrl } from '../../utils/url';

interface PlacePhotoProps {
  photoUrl: string;
  width: number;
  height: number;
}

/** Is transparent until it has loaded, so the artwork behind it shows without a signal. */
export function PlacePhoto({ photoUrl, width, height }: PlacePhotoProps): ReactElement {
  const uri = resolveServerUrl(useServices().apiUrl, photoUrl);
  // The key keeps a recycled list cell from showing the previous place's photo.
  return <Image key={uri} source={{ uri }} resizeMethod="resize" style={{ width, height }} />;
}
