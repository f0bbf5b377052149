import { memo, type ReactElement } from 'react';
import { useActivities } from '../../hooks/useActivities';
import { LAND_TYPE_LABELS, LAND_TYPES } from '../../lib/placeFacts';
import {
  hideSavedPlaces,
  toggleActivity,
  toggleLandType,
  useFinderStore,
} from '../../stores/finderStore';
import { useTheme } from '../../styles/theme';
import { getActivityIcon } from '../common/activityIcons';
import { Chip, ChipRow } from '../common/Chip';

interface FilterChipsProps {
  isFloating: boolean;
}

export const ActivityChips = memo(function ActivityChipsView({
  isFloating,
}: FilterChipsProps): ReactElement {
  const activities = useActivities();
  const selectedActivities = useFinderStore((state) => state.activities);
  const isSavedOnly = useFinderStore((state) => state.isSavedOnly);
  return (
    // The key resets the scroll offset, so the Saved chip is visible when it appears.
    <ChipRow key={String(isSavedOnly)}>
      {isSavedOnly && (
        <Chip
          label="Saved"
          icon="heart"
          isSelected
          isFloating={isFloating}
          onPress={hideSavedPlaces}
        />
      )}
      {activities.map(({ key, label }) => (
        <Chip
          key={key}
          label={label}
          icon={getActivityIcon(key)}
          isSelected={selectedActivities.includes(key)}
          isFloating={isFloating}
          onPress={() => toggleActivity(key)}
        />
      ))}
    </ChipRow>
  );
});

export const LandTypeChips = memo(function LandTypeChipsView({
  isFloating,
}: FilterChipsProps): ReactElement {
  const { colors } = useTheme();
  const selectedLandTypes = useFinderStore((state) => state.landTypes);
  const suggestedLandType = useFinderStore((state) => state.suggestedLandType);
  const landTypes = suggestedLandType
    ? [...new Set([suggestedLandType, ...LAND_TYPES])]
    : LAND_TYPES;
  return (
    <ChipRow key={suggestedLandType}>
      {landTypes.map((landType) => (
        <Chip
          key={landType}
          label={LAND_TYPE_LABELS[landType].plural}
          swatchColor={colors.landType[landType]}
          isSelected={selectedLandTypes.includes(landType)}
          isFloating={isFloating}
          onPress={() => toggleLandType(landType)}
        />
      ))}
    </ChipRow>
  );
});
