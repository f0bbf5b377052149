import { useState, type ReactElement, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useFavoriteGuides } from '../../../hooks/guides/useFavoriteGuides';
import { useGuide } from '../../../hooks/guides/useGuide';
import type { Guide } from '../../../lib/guides';
import type { TripDraft } from '../../../lib/tripDraft';
import { spacing } from '../../../styles/tokens';
import { AppText } from '../../common/AppText';
import { RowCard } from '../../common/Card';
import { ErrorNotice } from '../../common/ErrorNotice';
import { Icon } from '../../common/Icon';
import { ListRow } from '../../common/ListRow';
import { ModalSheet } from '../../common/ModalSheet';
import { Column, Row } from '../../common/Stack';
import { Touchable } from '../../common/Touchable';
import { GuideSummary } from '../../guides/GuideSummary';

const ROW_PROPS = { icon: 'heart-outline', label: 'Your guide' } as const;

function ChosenGuideRow({ guideId, onPress }: { guideId: string; onPress(): void }): ReactElement {
  const guide = useGuide(guideId).data;
  return <ListRow {...ROW_PROPS} value={guide?.name ?? 'Chosen'} onPress={onPress} />;
}

function GuideLabel({ guide }: { guide: Guide }): ReactElement {
  const detail = guide.backgroundCheck === 'passed' ? undefined : 'Unavailable';
  return <GuideSummary guide={guide} detail={detail} hasCheckLabel={false} />;
}

function SuggestedGuideLabel({ guideId }: { guideId: string }): ReactElement {
  const guide = useGuide(guideId).data;
  return guide ? <GuideLabel guide={guide} /> : <AppText>The guide you chose</AppText>;
}

interface GuideChoiceRowProps {
  control: Control<TripDraft>;
  /** The guide that another screen passed in, who is listed with the favorites. */
  suggestedGuideId?: string;
}

export function GuideChoiceRow({ control, suggestedGuideId }: GuideChoiceRowProps): ReactElement {
  const { field } = useController({ control, name: 'requestedGuideId' });
  const { data: favorites, error, refetch } = useFavoriteGuides();
  const [isChoosing, setIsChoosing] = useState(false);
  const openSheet = (): void => setIsChoosing(true);

  function renderOption(guideId: string | null, label: ReactNode): ReactElement {
    const isSelected = guideId === field.value;
    return (
      <Touchable
        key={guideId}
        role="radio"
        aria-checked={isSelected}
        onPress={() => {
          field.onChange(guideId);
          setIsChoosing(false);
        }}
      >
        <Row gap="sm" style={styles.option}>
          <Column isFlexible>{label}</Column>
          <Icon
            name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
            color={isSelected ? 'secondary' : 'outline'}
          />
        </Row>
      </Touchable>
    );
  }

  return (
    <>
      {field.value === null ? (
        <ListRow {...ROW_PROPS} value="Any guide" onPress={openSheet} />
      ) : (
        <ChosenGuideRow guideId={field.value} onPress={openSheet} />
      )}
      <ModalSheet isVisible={isChoosing} title="Your guide" onClose={() => setIsChoosing(false)}>
        <AppText color="textMuted">
          We ask your choice first, then other guides nearby.
          {favorites?.length === 0 && ' Tap the heart on a guide to list them here.'}
        </AppText>
        {!favorites && <ErrorNotice error={error} onRetry={refetch} />}
        <RowCard>
          {renderOption(null, <AppText variant="bodyStrong">Any guide</AppText>)}
          {suggestedGuideId !== undefined &&
            renderOption(suggestedGuideId, <SuggestedGuideLabel guideId={suggestedGuideId} />)}
          {favorites
            ?.filter(({ id }) => id !== suggestedGuideId)
            .map((guide) => renderOption(guide.id, <GuideLabel guide={guide} />))}
        </RowCard>
      </ModalSheet>
    </>
  );
}

const styles = StyleSheet.create({ option: { minHeight: 54, paddingVertical: spacing.sm } });
