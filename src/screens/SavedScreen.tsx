import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Screen } from '../components/common/Screen';
import { SegmentedControl } from '../components/common/SegmentedControl';
import { FavoriteGuideList } from '../components/guides/FavoriteGuideList';
import { SavedPlaceList } from '../components/places/SavedPlaceList';
import { spacing } from '../styles/tokens';

const SEGMENTS = [
  { value: 'places', label: 'Places' },
  { value: 'guides', label: 'Guides' },
];

export function SavedScreen(): ReactElement {
  const [segment, setSegment] = useState('places');
  return (
    <Screen title="Saved" backButton="none">
      <View style={styles.segments}>
        <SegmentedControl
          label="Saved items"
          options={SEGMENTS}
          value={segment}
          onChange={setSegment}
        />
      </View>
      {segment === 'places' ? <SavedPlaceList /> : <FavoriteGuideList />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  segments: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
