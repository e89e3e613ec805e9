import type { ClothingLevel, Expression } from '../advice';
import type { AlertPeriod } from '../alerts';
import type { Forecast, Hour, SkyCondition } from '../forecast';
import type { Locale } from '../locale';
import type { Place } from '../places';
import type { EpochMs } from '../time';

export interface WidgetStrings {
  noTown: string;
  noForecast: string;
  /** Precedes the time of a recent forecast. */
  updated: string;
  /** Precedes the weekday and time of an old forecast. */
  old: string;
  sky: Record<SkyCondition, string>;
}

export interface WidgetInput {
  place?: Pick<Place, 'id' | 'name'>;
  forecast?: Forecast;
  alerts?: readonly AlertPeriod[];
  now: EpochMs;
  maxHourCount: number;
  locale: Locale;
  strings: WidgetStrings;
}

/** `weatherCode` and `isDay` select the icon. */
export interface WidgetHour extends Pick<Hour, 'weatherCode' | 'isDay'> {
  label: string;
  temperature: string;
}

export interface WidgetWeather {
  placeName: string;
  updateLabel: string;
  isOld: boolean;
  currentHour: WidgetHour;
  nextHours: WidgetHour[];
}

/** What the widget shows from `time` until the next entry. No value is `null`, which iOS cannot store. */
export interface WidgetEntry {
  time: EpochMs;
  sentence: string;
  portrait: { clothingLevel: ClothingLevel; expression: Expression; hasUmbrella: boolean };
  /** Absent when `sentence` asks the user to open the app. */
  weather?: WidgetWeather;
  accessibilityLabel: string;
}
