import { useEffect, type ReactElement, type ReactNode } from 'react';
import { View, type DimensionValue, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { useTheme } from '../../styles/theme';
import { radii } from '../../styles/tokens';
import { Card } from './Card';
import { Column, Row } from './Stack';

interface SkeletonProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Pulses an arrangement of `SkeletonBlock`s and announces it as loading. */
export function Skeleton({ children, style }: SkeletonProps): ReactElement {
  const opacity = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true));
  }, [opacity]);
  return (
    <Animated.View accessible role="progressbar" aria-label="Loading" style={animatedStyle}>
      <Column gap="md" style={style}>
        {children}
      </Column>
    </Animated.View>
  );
}

interface SkeletonBlockProps {
  height: number;
  width?: DimensionValue;
  borderRadius?: number;
}

export function SkeletonBlock({
  height,
  width = '100%',
  borderRadius = radii.card,
}: SkeletonBlockProps): ReactElement {
  const { colors } = useTheme();
  return <View style={{ height, width, borderRadius, backgroundColor: colors.divider }} />;
}

interface CardListSkeletonProps {
  imageSize: number;
  isImageRound?: boolean;
  cardCount?: number;
  style?: StyleProp<ViewStyle>;
}

export function CardListSkeleton({
  imageSize,
  isImageRound,
  cardCount = 4,
  style,
}: CardListSkeletonProps): ReactElement {
  return (
    <Skeleton style={style}>
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index}>
          <Row gap="md">
            <SkeletonBlock
              width={imageSize}
              height={imageSize}
              borderRadius={isImageRound ? radii.pill : radii.card}
            />
            <Column isFlexible gap="sm">
              <SkeletonBlock width="75%" height={16} />
              <SkeletonBlock width="55%" height={12} />
              <SkeletonBlock width="40%" height={12} />
            </Column>
          </Row>
        </Card>
      ))}
    </Skeleton>
  );
}
