import path from 'node:path';
import { sumBy } from '@copriti/core/collections';
import { Eta } from 'eta';
import type { AccuracyReport, Score } from '../report/reportSchema';
import { buildCharts } from './buildCharts';
import { buildComparisonTable, buildDayTables, buildReliabilityTable } from './buildTables';
import { PAGE_LANGUAGES, PAGE_STRINGS, type PageLanguage, type PageStrings } from './strings';

// The build copies `resources` next to the bundle, so the same relative path holds in `dist`.
const RESOURCE_DIRECTORY = path.join(import.meta.dirname, 'resources');
export const STATIC_DIRECTORY = path.join(RESOURCE_DIRECTORY, 'static');

const SMALL_SAMPLE_BELOW_DAY_COUNT = 14;

const templates = new Eta({
  views: path.join(RESOURCE_DIRECTORY, 'templates'),
  cache: true,
  varName: 'view',
});

interface Summary {
  percentage: string;
  sentence: string;
  sample: string;
  isSmallSample: boolean;
  figures: { label: string; value: string; detail: string }[];
}

function buildSummary(score: Score, { summary: labels, formatters, describeSample }: PageStrings): Summary {
  const { formatCount, formatDegrees, formatPercent } = formatters;
  // "Out of 100" would overstate a smaller sample.
  const totalCount = Math.min(score.sampleCount, 100);
  const correctCount = Math.round((score.umbrellaCorrectPct * totalCount) / 100);
  return {
    percentage: formatPercent(score.umbrellaCorrectPct),
    sentence: labels.describeScore(correctCount, totalCount, score.maxErrorC),
    sample: describeSample(score),
    isSmallSample: score.dayCount < SMALL_SAMPLE_BELOW_DAY_COUNT,
    figures: [
      { label: labels.minError, value: formatDegrees(score.minErrorC), detail: labels.onAverage },
      { label: labels.maxError, value: formatDegrees(score.maxErrorC), detail: labels.onAverage },
      {
        label: labels.misses,
        value: formatCount(score.missCount),
        detail: labels.describeWetCount(score.wetCount),
      },
      {
        label: labels.falseAlarms,
        value: formatCount(score.falseAlarmCount),
        detail: labels.describeDryCount(score.sampleCount - score.wetCount),
      },
    ],
  };
}

function listMethodTopics(
  { stations }: AccuracyReport,
  { method, formatters }: PageStrings,
): PageStrings['method']['topics'] {
  if (stations.length === 0) return method.topics;

  const excludedCount = sumBy(stations, (station) => station.excludedDayCount);
  const pendingCount = sumBy(stations, (station) => station.pendingDayCount);
  const totalCount = sumBy(stations, (station) => station.observedDayCount) + excludedCount + pendingCount;
  const stationNames = stations.map((station) => station.name).sort();
  return [
    ...method.topics,
    {
      title: method.exclusionsTitle,
      text: method.describeExclusions(excludedCount, pendingCount, totalCount),
    },
    { title: method.stationsTitle, text: `${formatters.formatList(stationNames)}.` },
  ];
}

export function renderPage(report: AccuracyReport, language: PageLanguage): string {
  const strings = PAGE_STRINGS[language];
  return templates.render('page', {
    language,
    strings,
    languages: PAGE_LANGUAGES.map((code) => ({ code, name: PAGE_STRINGS[code].languageName })),
    methodTopics: listMethodTopics(report, strings),
    results: report.summary && {
      summary: buildSummary(report.summary, strings),
      charts: buildCharts(report, strings),
      axisDates: [report.fromDate, report.toDate].map(strings.formatters.formatDate),
      dayTables: buildDayTables(report, strings),
      comparisonTables: report.comparisons.map((comparison) => buildComparisonTable(comparison, strings)),
      reliabilityTable: buildReliabilityTable(report, strings),
    },
  });
}
