import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radii, spacing } from '../../styles/tokens';
import { Skeleton, SkeletonBlock } from '../common/Skeleton';
import { Column } from '../common/Stack';

const BUBBLES = [
  { width: '72%', height: 64, align: 'flex-start' },
  { width: '58%', height: 42, align: 'flex-end' },
  { width: '46%', height: 42, align: 'flex-start' },
  { width: '66%', height: 64, align: 'flex-end' },
] as const;

export function ChatSkeleton(): ReactElement {
  return (
    <Column isFlexible justify="flex-end">
      <Skeleton style={styles.skeleton}>
        {BUBBLES.map(({ align, ...size }) => (
          <Column key={size.width} align={align}>
            <SkeletonBlock {...size} borderRadius={radii.sheet} />
          </Column>
        ))}
      </Skeleton>
    </Column>
  );
}

const styles = StyleSheet.create({ skeleton: { gap: spacing.xl, padding: spacing.lg } });
