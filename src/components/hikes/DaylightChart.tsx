import { useId, type ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Circle, ClipPath, Defs, G, Line, Polygon, Polyline, Rect } from 'react-native-svg';
import type { HikeSchedule } from '../../hooks/hikes/useHikePlan';
import type { Place } from '../../lib/places';
import { useTheme } from '../../styles/theme';
import { formatClockTime } from '../../utils/dateFormat';
import {
  buildDaylightChart,
  CHART_HEIGHT,
  CHART_WIDTH,
  type ChartPoint,
} from '../../utils/daylightChart';
import { AppText } from '../common/AppText';
import { Column, Row } from '../common/Stack';

const HIKE_LINE = { fill: 'none', strokeWidth: 5, strokeLinecap: 'round' } as const;

function formatPoints(points: ChartPoint[]): string {
  return points.map(({ x, y }) => `${x},${y}`).join(' ');
}

interface DaylightChartProps {
  place: Place;
  schedule: HikeSchedule;
}

/** Draws the hike on the sun's arc. The part below the horizon is in the danger color. */
export function DaylightChart({ place, schedule }: DaylightChartProps): ReactElement {
  const { colors } = useTheme();
  const skyClipId = useId();
  const { sunrise, sunset } = schedule;
  const chart = buildDaylightChart(place, schedule);
  const { horizonY, sunPoints, hikePoints, startPoint, endPoint } = chart;
  // Keeps each label under the point where the sun crosses the horizon.
  const labelPadding: ViewStyle = {
    paddingLeft: `${chart.leftExtensionPercent}%`,
    paddingRight: `${chart.rightExtensionPercent}%`,
  };
  const horizonPoints = sunPoints.map(({ x }) => ({ x, y: horizonY })).reverse();
  const getPointColor = ({ y }: ChartPoint): string =>
    y > horizonY ? colors.danger : colors.secondary;
  return (
    <Column gap="xs">
      <View aria-hidden style={styles.chart}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${CHART_WIDTH} ${CHART_HEIGHT}`}>
          <Defs>
            <ClipPath id={skyClipId}>
              <Rect width={CHART_WIDTH} height={horizonY} />
            </ClipPath>
          </Defs>
          <Polyline {...HIKE_LINE} points={formatPoints(hikePoints)} stroke={colors.danger} />
          <G clipPath={`url(#${skyClipId})`}>
            <Polygon
              points={formatPoints([...sunPoints, ...horizonPoints])}
              fill={colors.warningContainer}
            />
            <Polyline
              points={formatPoints(sunPoints)}
              fill="none"
              stroke={colors.star}
              strokeWidth={1.5}
              strokeDasharray="4 4"
            />
            <Polyline {...HIKE_LINE} points={formatPoints(hikePoints)} stroke={colors.secondary} />
          </G>
          <Line x2={CHART_WIDTH} y1={horizonY} y2={horizonY} stroke={colors.outline} />
          <Circle cx={endPoint.x} cy={endPoint.y} r={6} fill={getPointColor(endPoint)} />
          <Circle
            cx={startPoint.x}
            cy={startPoint.y}
            r={6}
            fill={colors.background}
            stroke={getPointColor(startPoint)}
            strokeWidth={3.5}
          />
        </Svg>
      </View>
      <Row isWrapping justify="space-between" style={labelPadding}>
        <AppText variant="caption" color="textMuted">
          {sunrise ? `Sunrise ${formatClockTime(sunrise, place.timeZone)}` : 'No sunrise'}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {sunset instanceof Date
            ? `Sunset ${formatClockTime(sunset, place.timeZone)}`
            : 'No sunset'}
        </AppText>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ chart: { aspectRatio: CHART_WIDTH / CHART_HEIGHT } });
