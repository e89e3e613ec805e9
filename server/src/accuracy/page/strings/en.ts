import type { Score } from '../../report/reportSchema';
import { createFormatters } from '../formatters';

const formatters = createFormatters('en-GB');
const { formatDateRange, formatDegrees, formatPercent, formatQuantity } = formatters;
const formatForecasts = (count: number): string => formatQuantity(count, 'forecast', 'forecasts');
const formatDays = (count: number): string => formatQuantity(count, 'day', 'days');

export const ENGLISH_STRINGS = {
  formatters,
  languageName: 'English',
  languageLabel: 'Language',
  title: 'How often am I right?',
  description: 'Copriti’s forecasts, compared every day with the weather observed at Italian airports.',
  describeSample: (score: Score): string =>
    `${formatForecasts(score.sampleCount)} over ${formatDays(score.dayCount)}, ${formatDateRange(score)}`,
  empty: {
    sentence: 'Nothing to show yet, love. First I make the forecast, then we see what the sky does.',
    hint: 'The first results appear two days after the first forecast. Come back then.',
  },
  summary: {
    label: 'Umbrella, a day ahead',
    describeScore: (correctCount: number, totalCount: number, maxErrorC: number): string =>
      `I got the umbrella right ${formatQuantity(correctCount, 'time', 'times')} out of ${totalCount}, and missed the day’s high by ${formatDegrees(maxErrorC)} on average.`,
    smallSample: 'It’s early days, so take these numbers with a pinch of salt.',
    minError: 'Error on the low',
    maxError: 'Error on the high',
    onAverage: 'on average',
    misses: 'Rain I missed',
    falseAlarms: 'Needless umbrellas',
    describeWetCount: (count: number): string => `in ${formatQuantity(count, 'wet case', 'wet cases')}`,
    describeDryCount: (count: number): string => `in ${formatQuantity(count, 'dry case', 'dry cases')}`,
  },
  days: {
    title: 'The last 30 days',
    introduction: 'Each day against what I had said the morning before.',
    temperatureTitle: 'Error on the high',
    temperatureHint: 'Lower is better',
    umbrellaTitle: 'Right about the umbrella',
    umbrellaHint: 'Higher is better',
    tableTitle: 'The numbers, day by day',
  },
  comparisons: {
    title: 'Me and the weather models',
    introduction:
      'I combine several models. In each table, every row is marked on the same airports and days.',
    leadTitles: { 1: 'One day ahead', 2: 'Two days ahead', 3: 'Three days ahead' },
    baseline: 'Same as yesterday',
    noSamples: 'Nothing to compare yet.',
    describeOmission: (name: string, sampleCount: number): string =>
      sampleCount === 0
        ? `${name}: no forecast this far ahead.`
        : `${name}: only ${formatForecasts(sampleCount)}, too few to compare.`,
    describeDryShare: (dryPct: number): string =>
      `Never taking an umbrella would have scored ${formatPercent(dryPct)}.`,
  },
  reliabilities: {
    title: 'Does the reliability badge mean anything?',
    introduction:
      'If it does, my errors are smallest when it says high. Forecasts for one to three days ahead.',
    levels: { high: 'High', medium: 'Medium', low: 'Low' },
  },
  columns: {
    source: 'Forecast',
    date: 'Day',
    reliability: 'Reliability',
    sampleCount: 'Cases',
    minError: 'Error on low',
    maxError: 'Error on high',
    umbrella: 'Umbrella right',
  },
  method: {
    title: 'How it is measured',
    topics: [
      {
        title: 'Forecasts',
        text: 'Every morning at 7, Italian time, the forecasts for the next three days are saved for each airport. After an outage they are saved later that day, or not at all.',
      },
      {
        title: 'Temperatures',
        text: 'The error is the average distance, in °C, from the lowest and highest temperature in the airport’s weather reports (METAR). Reports give whole degrees, so even a perfect forecast would show a small error.',
      },
      {
        title: 'Umbrella',
        text: '“Yes” is right if the airport reported rain, drizzle, snow or hail between 7:00 and 22:00, and “no” if it did not. A few drops count; a shower between two reports goes unseen.',
      },
      {
        title: 'Same as yesterday',
        text: 'The score to beat. It repeats the last whole day that was known when the forecast was saved.',
      },
      {
        title: 'Limits',
        text: 'Airports lie on plains and coasts, so these numbers say nothing about the mountains. Small differences between rows can be chance.',
      },
    ],
    exclusionsTitle: 'Days left out',
    describeExclusions: (excludedCount: number, pendingCount: number, totalCount: number): string =>
      `An airport’s day is left out if it has no reports for two hours in a row, or for more than four in all. Left out: ${excludedCount} of ${totalCount}. Still waiting for reports: ${pendingCount}.`,
    stationsTitle: 'Airports',
  },
  footer: {
    data: 'These numbers as JSON',
    forecastCredit: 'Weather data by Open-Meteo.com',
    forecastLicense: 'CC BY 4.0 (Met Office: CC BY-SA), modified',
    observationCredit: 'Observations by aviationweather.gov',
    fontCredit: 'Public Sans licence',
  },
};

export type PageStrings = typeof ENGLISH_STRINGS;
