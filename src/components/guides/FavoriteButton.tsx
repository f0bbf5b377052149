import type { ReactElement } from 'react';
import { useChangeFavorite, useFavoriteGuides } from '../../hooks/guides/useFavoriteGuides';
import type { Guide } from '../../lib/guides';
import { HeartButton } from '../common/HeartButton';
import type { IconButtonProps } from '../common/IconButton';

interface FavoriteButtonProps extends Pick<IconButtonProps, 'variant'> {
  guide: Guide;
}

export function FavoriteButton({ guide, variant }: FavoriteButtonProps): ReactElement {
  const changeFavorite = useChangeFavorite();
  const isFavorite =
    useFavoriteGuides().data?.some(({ id }) => id === guide.id) ?? guide.isFavorite;
  return (
    <HeartButton
      isFilled={isFavorite}
      variant={variant}
      label={isFavorite ? `Remove ${guide.name} from favorites` : `Add ${guide.name} to favorites`}
      onPress={() => changeFavorite({ item: { ...guide, distanceMi: null }, isSaved: !isFavorite })}
    />
  );
}
