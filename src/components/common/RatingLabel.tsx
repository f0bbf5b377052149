import type { ReactElement } from 'react';
import { PixelRatio, StyleSheet } from 'react-native';
import { textVariants } from '../../styles/tokens';
import { formatCount, joinDetails } from '../../utils/text';
import { AppText, MAX_FONT_SCALE } from './AppText';
import { Icon } from './Icon';
import { Column, Row } from './Stack';

interface RatingLabelProps {
  rating: number | null;
  ratingCount: number;
  /** Further facts for the same line, such as a distance. */
  details?: Parameters<typeof joinDetails>[0];
}

export function RatingLabel({ rating, ratingCount, details = [] }: RatingLabelProps): ReactElement {
  if (rating === null || ratingCount === 0) {
    return (
      <AppText variant="detail" color="textMuted">
        {joinDetails(['No ratings yet', ...details])}
      </AppText>
    );
  }
  const stars = rating.toFixed(1);
  const fontScale = Math.min(PixelRatio.getFontScale(), MAX_FONT_SCALE);
  const label = joinDetails([`${stars} stars`, formatCount(ratingCount, 'rating'), ...details]);
  return (
    <Row accessible role="img" aria-label={label} gap="xs" align="flex-start">
      <Column justify="center" style={{ height: textVariants.detail.lineHeight * fontScale }}>
        <Icon name="star" size={16} color="star" />
      </Column>
      <AppText variant="detail" color="textMuted" style={styles.text}>
        <AppText variant="detailStrong">{stars}</AppText>{' '}
        {joinDetails([`(${ratingCount.toLocaleString('en-US')})`, ...details])}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ text: { flexShrink: 1 } });
