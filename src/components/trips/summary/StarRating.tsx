import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { TOUCH_TARGET_SIZE } from '../../../styles/tokens';
import { formatCount } from '../../../utils/text';
import { Icon } from '../../common/Icon';
import { Row } from '../../common/Stack';
import { Touchable } from '../../common/Touchable';

const STAR_COUNTS = [1, 2, 3, 4, 5];

export function StarDisplay({ stars }: { stars: number }): ReactElement {
  return (
    <Row accessible role="img" aria-label={`You gave ${formatCount(stars, 'star')}`}>
      {STAR_COUNTS.map((count) => (
        <Icon key={count} name={count <= stars ? 'star' : 'star-outline'} size={26} color="star" />
      ))}
    </Row>
  );
}

interface StarInputProps {
  stars: number;
  onChange(stars: number): void;
}

export function StarInput({ stars, onChange }: StarInputProps): ReactElement {
  return (
    <Row role="radiogroup" aria-label="Your rating">
      {STAR_COUNTS.map((count) => (
        <Touchable
          key={count}
          role="radio"
          aria-label={formatCount(count, 'star')}
          aria-checked={count === stars}
          onPress={() => onChange(count)}
          style={styles.touchTarget}
        >
          <Icon name={count <= stars ? 'star' : 'star-outline'} size={42} color="star" />
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
