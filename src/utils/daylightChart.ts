import { getPosition } from 'suncalc';
import type { Coordinates } from './coordinates';
import { HOUR_MS } from './duration';
import type { SolarDay } from './sunset';

export const CHART_WIDTH = 320;
export const CHART_HEIGHT = 124;
const CHART_PADDING = 9;
const SAMPLE_COUNT = 48;

/** The span shown on each side of solar noon on a day without a sunrise or sunset. */
const POLAR_HALF_SPAN_MS = 8 * HOUR_MS;

export interface ChartPoint {
  x: number;
  y: number;
}

interface ChartInput extends SolarDay {
  startAt: Date;
  endAt: Date;
}

interface DaylightChartGeometry {
  horizonY: number;
  sunPoints: ChartPoint[];
  hikePoints: ChartPoint[];
  startPoint: ChartPoint;
  endPoint: ChartPoint;
  /** The percentages of the width by which a hike in the dark extends the chart. */
  leftExtensionPercent: number;
  rightExtensionPercent: number;
}

function sampleTimes(firstMs: number, lastMs: number): number[] {
  const stepMs = (lastMs - firstMs) / SAMPLE_COUNT;
  return Array.from({ length: SAMPLE_COUNT + 1 }, (_, index) => firstMs + index * stepMs);
}

/** Plots the sun's altitude against time, over the daylight hours and the whole hike. */
export function buildDaylightChart(
  { lat, lon }: Coordinates,
  { solarNoon, sunset, startAt, endAt }: ChartInput,
): DaylightChartGeometry {
  const noonMs = solarNoon.getTime();
  const halfSpanMs =
    sunset instanceof Date ? sunset.getTime() - noonMs + HOUR_MS : POLAR_HALF_SPAN_MS;
  const firstMs = Math.min(noonMs - halfSpanMs, startAt.getTime());
  const lastMs = Math.max(noonMs + halfSpanMs, endAt.getTime());
  const sunTimes = sampleTimes(firstMs, lastMs);

  const getAltitude = (timeMs: number): number => getPosition(new Date(timeMs), lat, lon).altitude;
  const altitudes = [0, ...sunTimes.map(getAltitude)];
  const maxAltitude = Math.max(...altitudes);
  const altitudeRange = maxAltitude - Math.min(...altitudes);

  const scaleToChart = (fraction: number, length: number): number =>
    CHART_PADDING + fraction * (length - 2 * CHART_PADDING);
  const toPoint = (timeMs: number): ChartPoint => ({
    x: scaleToChart((timeMs - firstMs) / (lastMs - firstMs), CHART_WIDTH),
    y: scaleToChart((maxAltitude - getAltitude(timeMs)) / altitudeRange, CHART_HEIGHT),
  });
  return {
    horizonY: scaleToChart(maxAltitude / altitudeRange, CHART_HEIGHT),
    sunPoints: sunTimes.map(toPoint),
    hikePoints: sampleTimes(startAt.getTime(), endAt.getTime()).map(toPoint),
    startPoint: toPoint(startAt.getTime()),
    endPoint: toPoint(endAt.getTime()),
    leftExtensionPercent: (100 * (noonMs - halfSpanMs - firstMs)) / (lastMs - firstMs),
    rightExtensionPercent: (100 * (lastMs - noonMs - halfSpanMs)) / (lastMs - firstMs),
  };
}
