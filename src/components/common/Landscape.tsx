import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { landscapeColors } from '../../styles/brand';
import { useTheme } from '../../styles/theme';

const CANVAS = {
  width: '100%',
  height: '100%',
  viewBox: '0 0 390 340',
  style: StyleSheet.absoluteFill,
};

const RIDGE_PATHS = [
  'M0 148L72 70L132 146L204 66L262 134L334 48L390 130V340H0Z',
  'M0 196L50 166L104 192L158 158L218 204L282 134L340 204L390 152V340H0Z',
  'M0 250L84 224L160 266L234 226L310 276L390 250V340H0Z',
] as const;

const GROUND_PATH = 'M0 312L90 298L186 320L298 296L390 310V341H0Z';

/** Base center and height of each tree on the ground line. */
const TREES = [
  { x: 34, y: 310, height: 46 },
  { x: 58, y: 306, height: 62 },
  { x: 84, y: 302, height: 38 },
  { x: 318, y: 302, height: 54 },
  { x: 344, y: 306, height: 38 },
];

function buildTreePath({ x, y, height }: (typeof TREES)[number]): string {
  const halfWidth = height * 0.26;
  const lowerTier = `M${x - halfWidth} ${y}L${x} ${y - height * 0.75}L${x + halfWidth} ${y}Z`;
  const upperY = y - height * 0.42;
  const upperHalfWidth = halfWidth * 0.75;
  return `${lowerTier}M${x - upperHalfWidth} ${upperY}L${x} ${y - height}L${x + upperHalfWidth} ${upperY}Z`;
}

/** The brand's mountain range on a transparent sky. A short parent crops it behind the ground. */
export function Landscape(): ReactElement {
  const { sun, ridges, ground } = landscapeColors[useTheme().scheme];
  return (
    <View aria-hidden style={styles.container}>
      <Svg {...CANVAS} preserveAspectRatio="xMidYMin slice">
        <Circle cx={286} cy={58} r={44} fill={sun} />
        {RIDGE_PATHS.map((path, index) => (
          <Path key={path} d={path} fill={ridges[index]} />
        ))}
      </Svg>
      <Svg {...CANVAS} preserveAspectRatio="xMidYMax slice">
        <Path d={TREES.map(buildTreePath).join('')} fill={ground} />
        <Path d={GROUND_PATH} fill={ground} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
