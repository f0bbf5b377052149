import { useId, type ReactElement } from 'react';
import Svg, { ClipPath, Defs, G, Path } from 'react-native-svg';
import { brandMark } from '../../styles/brand';

export function BrandMark({ height }: { height: number }): ReactElement {
  const clipId = useId();
  return (
    <Svg
      aria-hidden
      width={(height * brandMark.width) / brandMark.height}
      height={height}
      viewBox={`0 0 ${brandMark.width} ${brandMark.height}`}
    >
      <Defs>
        <ClipPath id={clipId}>
          <Path d={brandMark.outlinePath} />
        </ClipPath>
      </Defs>
      <G clipPath={`url(#${clipId})`}>
        {brandMark.shapes.map((shape) => (
          <Path key={shape.color} d={shape.path} fill={shape.color} />
        ))}
      </G>
    </Svg>
  );
}
