import type { ReactElement } from 'react';
import { useChangeSavedPlace, useSavedPlaces } from '../../hooks/places/useSavedPlaces';
import type { Place } from '../../lib/places';
import { HeartButton } from '../common/HeartButton';
import type { IconButtonProps } from '../common/IconButton';

interface SavePlaceButtonProps extends Pick<IconButtonProps, 'variant'> {
  place: Place;
}

export function SavePlaceButton({ place, variant }: SavePlaceButtonProps): ReactElement {
  const isSaved = useSavedPlaces().data?.some(({ id }) => id === place.id) ?? false;
  const changeSavedPlace = useChangeSavedPlace();
  return (
    <HeartButton
      isFilled={isSaved}
      label={isSaved ? `Remove ${place.name} from Saved` : `Save ${place.name}`}
      variant={variant}
      onPress={() => changeSavedPlace({ item: place, isSaved: !isSaved })}
    />
  );
}
