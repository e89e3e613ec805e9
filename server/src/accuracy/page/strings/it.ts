import { createFormatters } from '../formatters';
import type { PageStrings } from './en';

const formatters = createFormatters('it-IT');
const { formatDateRange, formatDegrees, formatPercent, formatQuantity } = formatters;
const formatForecasts = (count: number): string => formatQuantity(count, 'previsione', 'previsioni');
const formatDays = (count: number): string => formatQuantity(count, 'giorno', 'giorni');

export const ITALIAN_STRINGS: PageStrings = {
  formatters,
  languageName: 'Italiano',
  languageLabel: 'Lingua',
  title: 'Quanto ci azzecco?',
  description:
    'Le previsioni di Copriti, confrontate ogni giorno con il tempo osservato negli aeroporti italiani.',
  describeSample: (score) =>
    `${formatForecasts(score.sampleCount)} in ${formatDays(score.dayCount)}, ${formatDateRange(score)}`,
  empty: {
    sentence:
      'Ancora niente da mostrare, tesoro. Prima faccio le previsioni, poi vediamo che combina il cielo.',
    hint: 'I primi risultati arrivano due giorni dopo la prima previsione. Torna a trovarmi.',
  },
  summary: {
    label: 'Ombrello, il giorno prima',
    describeScore: (correctCount, totalCount, maxErrorC) =>
      `Con l’ombrello ci ho preso ${formatQuantity(correctCount, 'volta', 'volte')} su ${totalCount}, e la massima l’ho sbagliata in media di ${formatDegrees(maxErrorC)}.`,
    smallSample: 'I giorni sono ancora pochi: prendi questi numeri con le pinze.',
    minError: 'Errore sulla minima',
    maxError: 'Errore sulla massima',
    onAverage: 'in media',
    misses: 'Piogge non previste',
    falseAlarms: 'Ombrelli inutili',
    describeWetCount: (count) => `su ${formatQuantity(count, 'caso', 'casi')} di pioggia`,
    describeDryCount: (count) => `su ${formatQuantity(count, 'caso asciutto', 'casi asciutti')}`,
  },
  days: {
    title: 'Gli ultimi 30 giorni',
    introduction: 'Ogni giornata a confronto con quello che avevo detto la mattina prima.',
    temperatureTitle: 'Errore sulla massima',
    temperatureHint: 'Più basso è meglio',
    umbrellaTitle: 'Ombrello azzeccato',
    umbrellaHint: 'Più alto è meglio',
    tableTitle: 'I numeri, giorno per giorno',
  },
  comparisons: {
    title: 'Io e i modelli meteo',
    introduction:
      'Io metto insieme più modelli. In ogni tabella, tutte le righe sono misurate sugli stessi aeroporti e negli stessi giorni.',
    leadTitles: { 1: 'Un giorno prima', 2: 'Due giorni prima', 3: 'Tre giorni prima' },
    baseline: 'Come ieri',
    noSamples: 'Ancora niente da confrontare.',
    describeOmission: (name, sampleCount) =>
      sampleCount === 0
        ? `${name}: nessuna previsione con questo anticipo.`
        : `${name}: solo ${formatForecasts(sampleCount)}, troppo poco per un confronto.`,
    describeDryShare: (dryPct) => `Chi non prende mai l’ombrello: ${formatPercent(dryPct)}.`,
  },
  reliabilities: {
    title: 'L’affidabilità dice il vero?',
    introduction: 'Se sì, sbaglio di meno quando è alta. Previsioni fatte da uno a tre giorni prima.',
    levels: { high: 'Alta', medium: 'Media', low: 'Bassa' },
  },
  columns: {
    source: 'Previsione',
    date: 'Giorno',
    reliability: 'Affidabilità',
    sampleCount: 'Casi',
    minError: 'Errore minima',
    maxError: 'Errore massima',
    umbrella: 'Ombrello giusto',
  },
  method: {
    title: 'Come si misura',
    topics: [
      {
        title: 'Previsioni',
        text: 'Ogni mattina alle 7 si salvano, per ogni aeroporto, le previsioni dei tre giorni successivi. Dopo un guasto si salvano più tardi nello stesso giorno, oppure mai.',
      },
      {
        title: 'Temperature',
        text: 'L’errore è la distanza media, in °C, dalla temperatura più bassa e da quella più alta nei bollettini dell’aeroporto (METAR). I bollettini danno gradi interi: anche una previsione perfetta avrebbe un piccolo errore.',
      },
      {
        title: 'Ombrello',
        text: 'Il «sì» è giusto se tra le 7 e le 22 l’aeroporto ha segnalato pioggia, pioviggine, neve o grandine; altrimenti è giusto il «no». Contano anche due gocce; un rovescio tra due bollettini sfugge.',
      },
      {
        title: 'Come ieri',
        text: 'È il risultato da battere. Ripete l’ultima giornata intera che si conosceva al momento della previsione.',
      },
      {
        title: 'Limiti',
        text: 'Gli aeroporti stanno in pianura e sulla costa: della montagna questi numeri non dicono nulla. Le piccole differenze tra le righe possono essere un caso.',
      },
    ],
    exclusionsTitle: 'Giornate escluse',
    describeExclusions: (excludedCount, pendingCount, totalCount) =>
      `La giornata di un aeroporto è esclusa se mancano i bollettini per due ore di fila, o per più di quattro in tutto. Escluse: ${excludedCount} su ${totalCount}. Ancora in attesa dei bollettini: ${pendingCount}.`,
    stationsTitle: 'Aeroporti',
  },
  footer: {
    data: 'Questi numeri in JSON',
    forecastCredit: 'Dati meteo di Open-Meteo.com',
    forecastLicense: 'CC BY 4.0 (Met Office: CC BY-SA), rielaborati',
    observationCredit: 'Osservazioni di aviationweather.gov',
    fontCredit: 'Licenza di Public Sans',
  },
};
