import type { AlertPeriod } from '../alerts';
import type { Forecast } from '../forecast';
import type { RadarConditions } from '../nowcast';
import type { Sentence } from '../sentences';
import type { CalendarDate } from '../time';
import type { AdviceSentenceKey } from './catalog/today';
import type { Clothing } from './clothing';
import type { DryWindow } from './dryWindow';
import type { UmbrellaPeriod } from './umbrellaPeriod';

export type Expression = 'happy' | 'worried' | 'asleep';

export interface AdviceInput extends RadarConditions {
  placeId: string;
  forecast: Forecast;
  alerts?: readonly AlertPeriod[];
}

export interface Advice extends Clothing, Sentence<AdviceSentenceKey> {
  placeId: string;
  /** The day that the advice describes. */
  date: CalendarDate;
  isForTomorrow: boolean;
  umbrella: boolean;
  /** `null` without umbrella hours, even when `imminentRain` sets `umbrella`. */
  umbrellaPeriod: UmbrellaPeriod | null;
  dryWindow: DryWindow | null;
  /** The orange or red alert that the sentence names. */
  alert: AlertPeriod | null;
  expression: Expression;
}
