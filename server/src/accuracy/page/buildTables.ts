import type { AccuracyReport, Comparison, Score } from '../report/reportSchema';
import { BASELINE_SOURCE, BLEND_SOURCE } from '../types';
import type { PageStrings } from './strings';

const NO_VALUE = '–';
const SOURCE_NAMES: Record<string, string> = {
  [BLEND_SOURCE]: 'Copriti',
  italia_meteo_arpae_icon_2i: 'ItaliaMeteo',
  ecmwf_ifs: 'ECMWF',
  dwd_icon_seamless: 'DWD',
  meteofrance_seamless: 'Météo-France',
  ukmo_global_deterministic_10km: 'Met Office',
};

interface Table {
  title: string;
  headings: string[];
  rows: { label: string; cells: string[]; isEmphasized?: boolean }[];
}

interface ComparisonTable extends Table {
  subtitle: string;
  notes: string[];
}

/** A model outside the default set keeps its Open-Meteo name, with spaces so that it can wrap. */
function getSourceName(source: string, strings: PageStrings): string {
  if (source === BASELINE_SOURCE) return strings.comparisons.baseline;
  return SOURCE_NAMES[source] ?? source.replaceAll('_', ' ');
}

function listScoreHeadings({ columns }: PageStrings): string[] {
  return [columns.minError, columns.maxError, columns.umbrella];
}

function listScoreCells(score: Score | null, { formatters }: PageStrings): string[] {
  if (!score) return [NO_VALUE, NO_VALUE, NO_VALUE];
  return [
    formatters.formatDegrees(score.minErrorC),
    formatters.formatDegrees(score.maxErrorC),
    formatters.formatPercent(score.umbrellaCorrectPct),
  ];
}

function listCountedScoreCells(score: Score | null, strings: PageStrings): string[] {
  return [strings.formatters.formatCount(score?.sampleCount ?? 0), ...listScoreCells(score, strings)];
}

export function buildComparisonTable(
  { leadDays, sources, omittedSources }: Comparison,
  strings: PageStrings,
): ComparisonTable {
  const { leadTitles, noSamples, describeDryShare, describeOmission } = strings.comparisons;
  // Every source has the same samples, so any score describes them.
  const sharedScore = sources[0]?.score;
  return {
    title: leadTitles[leadDays],
    subtitle: sharedScore ? strings.describeSample(sharedScore) : noSamples,
    headings: [strings.columns.source, ...listScoreHeadings(strings)],
    rows: sources.map(({ source, score }) => ({
      label: getSourceName(source, strings),
      cells: listScoreCells(score, strings),
      isEmphasized: source === BLEND_SOURCE,
    })),
    notes: [
      ...(sharedScore
        ? [describeDryShare(100 - (100 * sharedScore.wetCount) / sharedScore.sampleCount)]
        : []),
      ...omittedSources.map(({ source, sampleCount }) =>
        describeOmission(getSourceName(source, strings), sampleCount),
      ),
    ],
  };
}

export function buildReliabilityTable({ reliabilities }: AccuracyReport, strings: PageStrings): Table {
  return {
    title: strings.reliabilities.title,
    headings: [strings.columns.reliability, strings.columns.sampleCount, ...listScoreHeadings(strings)],
    rows: reliabilities.map(({ reliability, score }) => ({
      label: strings.reliabilities.levels[reliability],
      cells: listCountedScoreCells(score, strings),
    })),
  };
}

/** The text alternative of the charts: one table for the blend and one for the baseline. */
export function buildDayTables({ days }: AccuracyReport, strings: PageStrings): Table[] {
  return ([BLEND_SOURCE, BASELINE_SOURCE] as const).map((source) => ({
    title: getSourceName(source, strings),
    headings: [strings.columns.date, strings.columns.sampleCount, ...listScoreHeadings(strings)],
    rows: days.toReversed().map((day) => ({
      label: strings.formatters.formatDate(day.date),
      cells: listCountedScoreCells(day[source], strings),
    })),
  }));
}
