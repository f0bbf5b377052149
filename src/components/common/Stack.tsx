import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { spacing } from '../../styles/tokens';

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the parent's remaining space. */
  isFlexible?: boolean;
  isWrapping?: boolean;
}

export function Column({
  gap,
  align,
  justify,
  isFlexible,
  isWrapping,
  style,
  ...viewProps
}: StackProps): ReactElement {
  return (
    <View
      style={[
        { gap: gap && spacing[gap], alignItems: align, justifyContent: justify },
        isFlexible && styles.flexible,
        isWrapping && styles.wrapping,
        style,
      ]}
      {...viewProps}
    />
  );
}

export function Row({ align = 'center', style, ...stackProps }: StackProps): ReactElement {
  return <Column align={align} style={[styles.row, style]} {...stackProps} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  flexible: { flex: 1 },
  wrapping: { flexWrap: 'wrap' },
});
