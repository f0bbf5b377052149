import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useFavoriteGuides } from '../../hooks/guides/useFavoriteGuides';
import { QueryBoundary } from '../common/QueryBoundary';
import { StateMessage } from '../common/StateMessage';
import { GuideList, GuideListSkeleton } from './GuideList';

export function FavoriteGuideList(): ReactElement {
  const navigation = useNavigation();
  const query = useFavoriteGuides();
  const emptyState = (
    <StateMessage
      icon="heart-outline"
      title="Nothing saved yet"
      message="Tap the heart on a guide, and you can ask for them first on any trip."
      action={{
        label: 'Browse guides',
        onPress: () => navigation.navigate('Tabs', { screen: 'Guides' }),
      }}
    />
  );
  return (
    <QueryBoundary query={query} subject="your favorites" skeleton={<GuideListSkeleton />}>
      {(guides) => <GuideList guides={guides} query={query} emptyState={emptyState} />}
    </QueryBoundary>
  );
}
