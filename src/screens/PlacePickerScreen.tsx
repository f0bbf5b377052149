import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { QueryBoundary } from '../components/common/QueryBoundary';
import { Screen } from '../components/common/Screen';
import { PlaceChoiceList, PlaceChoiceSkeleton } from '../components/guides/PlaceChoiceList';
import { useGuide } from '../hooks/guides/useGuide';

export function PlacePickerScreen({ route }: StaticScreenProps<{ guideId: string }>): ReactElement {
  const query = useGuide(route.params.guideId);
  return (
    <Screen title="Pick a place" subtitle={query.data && `For your trip with ${query.data.name}`}>
      <QueryBoundary query={query} subject="places" skeleton={<PlaceChoiceSkeleton />}>
        {(guide) => <PlaceChoiceList guide={guide} />}
      </QueryBoundary>
    </Screen>
  );
}
