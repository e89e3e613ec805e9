import type { AlertPeriod } from '../alerts';
import type { Forecast } from '../forecast';
import type { ImminentRain } from '../nowcast';
import type { Sentence } from '../sentences';
import type { CalendarDate, EpochMs } from '../time';
import type { AdviceSentenceKey } from './catalogs/today';
import type { Clothing } from './clothing';
import type { DryWindow } from './dryWindow';
import type { UmbrellaPeriod } from './umbrella';

export type Expression = 'happy' | 'worried' | 'asleep';

export interface AdviceInput {
  placeId: string;
  forecast: Forecast;
  now: EpochMs;
  alerts?: readonly AlertPeriod[];
  /** Omit it for text that is read later: the sentence then has no minute count. */
  imminentRain?: ImminentRain | null;
}

export interface Advice extends Clothing, Sentence<AdviceSentenceKey> {
  placeId: string;
  /** The day that the advice describes. */
  date: CalendarDate;
  isForTomorrow: boolean;
  umbrella: boolean;
  /** `null` without umbrella hours, even when `imminentRain` sets `umbrella`. */
  rainPeriod: UmbrellaPeriod | null;
  dryWindow: DryWindow | null;
  expression: Expression;
}
