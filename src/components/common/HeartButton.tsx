import type { ReactElement } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { IconButton, type IconButtonProps } from './IconButton';

interface HeartButtonProps extends Pick<IconButtonProps, 'label' | 'onPress' | 'variant'> {
  isFilled: boolean;
}

export function HeartButton({
  isFilled,
  label,
  onPress,
  variant = 'plain',
}: HeartButtonProps): ReactElement {
  const scale = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  function handlePress(): void {
    scale.set(withSequence(withTiming(1.25, { duration: 110 }), withTiming(1, { duration: 160 })));
    onPress();
  }

  return (
    <Animated.View style={animatedStyle}>
      <IconButton
        icon={isFilled ? 'heart' : 'heart-outline'}
        color={isFilled ? 'danger' : 'textMuted'}
        label={label}
        variant={variant}
        onPress={handlePress}
      />
    </Animated.View>
  );
}
