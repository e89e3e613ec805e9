import { countDaysBetween } from '@copriti/core/time';
import { roundToDecimals } from '../../forecast/blend/statistics';
import type { AccuracyReport, Score } from '../report/reportSchema';
import type { PageStrings } from './strings';

/** The share of a day's width that its bar fills. */
const BAR_WIDTH_FRACTION = 0.7;
const GRID_INTERVAL_COUNT = 2;

interface Series {
  name: 'temperature' | 'umbrella';
  title: string;
  hint: string;
  unit: string;
  axisMaximum: number;
  getValue: (score: Score) => number;
}

/** Lengths are SVG percentages, so the plot stretches with the page while its text keeps its size. */
interface Chart extends Pick<Series, 'name' | 'title' | 'hint'> {
  gridLines: { y: string; label: string }[];
  bars: { x: string; y: string; width: string; height: string }[];
  baselinePoints: { x: string; y: string }[];
}

function toPercentage(fraction: number): string {
  return `${roundToDecimals(fraction * 100, 2)}%`;
}

function buildChart({ fromDate, toDate, days }: AccuracyReport, series: Series): Chart {
  const { unit, axisMaximum, getValue, ...labels } = series;
  const dayWidth = 1 / (countDaysBetween(fromDate, toDate) + 1);
  const barWidth = BAR_WIDTH_FRACTION * dayWidth;
  const getCenter = (date: string): number => (countDaysBetween(fromDate, date) + 0.5) * dayWidth;
  const getY = (value: number): string => toPercentage(1 - value / axisMaximum);

  return {
    ...labels,
    gridLines: Array.from({ length: GRID_INTERVAL_COUNT + 1 }, (_, index) => {
      const value = (index * axisMaximum) / GRID_INTERVAL_COUNT;
      return { y: getY(value), label: `${value}${unit}` };
    }),
    bars: days.map(({ date, blend }) => ({
      x: toPercentage(getCenter(date) - barWidth / 2),
      y: getY(getValue(blend)),
      width: toPercentage(barWidth),
      height: toPercentage(getValue(blend) / axisMaximum),
    })),
    baselinePoints: days.map(({ date, baseline }) => ({
      x: toPercentage(getCenter(date)),
      y: getY(getValue(baseline)),
    })),
  };
}

export function buildCharts(report: AccuracyReport, { days: labels }: PageStrings): Chart[] {
  const errorsC = report.days.flatMap(({ blend, baseline }) => [blend.maxErrorC, baseline.maxErrorC]);
  return [
    buildChart(report, {
      name: 'umbrella',
      title: labels.umbrellaTitle,
      hint: labels.umbrellaHint,
      unit: '%',
      axisMaximum: 100,
      getValue: (score) => score.umbrellaCorrectPct,
    }),
    buildChart(report, {
      name: 'temperature',
      title: labels.temperatureTitle,
      hint: labels.temperatureHint,
      unit: '°',
      // Rounded up so that every grid line lies on a whole degree.
      axisMaximum: Math.ceil(Math.max(1, ...errorsC) / GRID_INTERVAL_COUNT) * GRID_INTERVAL_COUNT,
      getValue: (score) => score.maxErrorC,
    }),
  ];
}
