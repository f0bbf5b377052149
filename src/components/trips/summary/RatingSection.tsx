import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import type { Feedback } from '../../../hooks/trips/useFeedbackForm';
import type { Guide } from '../../../lib/guides';
import type { Rating } from '../../../lib/trips';
import { getGivenName } from '../../../lib/tripStatus';
import { spacing } from '../../../styles/tokens';
import { AppText } from '../../common/AppText';
import { Avatar } from '../../common/Avatar';
import { FormTextField } from '../../common/FormTextField';
import { Column } from '../../common/Stack';
import { StarDisplay, StarInput } from './StarRating';

interface RatingSectionProps {
  guide: Guide;
  rating: Rating | null;
  control: Control<Feedback>;
}

export function RatingSection({ guide, rating, control }: RatingSectionProps): ReactElement {
  const stars = useController({ control, name: 'stars' }).field;
  const name = getGivenName(guide);
  return (
    <>
      <Column gap="sm" align="center" style={styles.prompt}>
        <Avatar name={guide.name} photoUrl={guide.photoUrl} size={64} />
        <AppText role="heading" variant="subheading" align="center">
          {rating ? `Thanks for rating ${name}` : `How was your trip with ${name}?`}
        </AppText>
        {rating ? (
          <StarDisplay stars={rating.stars} />
        ) : (
          <StarInput stars={stars.value} onChange={stars.onChange} />
        )}
        {rating?.comment ? (
          <AppText color="textMuted" align="center">
            “{rating.comment}”
          </AppText>
        ) : null}
      </Column>
      {!rating && stars.value > 0 && (
        <FormTextField
          control={control}
          name="comment"
          label="Comment"
          placeholder="What stood out? (optional)"
          multiline
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ prompt: { marginTop: spacing.sm } });
