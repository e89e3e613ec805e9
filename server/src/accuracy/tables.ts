import type { ColumnType, Generated } from 'kysely';
import type { DayForecast, StationDay } from './types';

interface ForecastTable extends Omit<DayForecast, 'isWet'> {
  isWet: ColumnType<0 | 1, boolean>;
}

/** The values are `null` when the station sent too few reports. */
interface ObservationTable extends StationDay {
  minC: number | null;
  maxC: number | null;
  isWet: ColumnType<0 | 1 | null, boolean | null>;
}

interface TaskTable extends StationDay {
  /** A `forecast` task issues forecasts on `date`; an `observation` task reads the reports of `date`. */
  kind: 'forecast' | 'observation';
  attemptCount: Generated<number>;
  /** `null` once the task is complete. */
  nextAttemptAt: Date | null;
}

export interface AccuracyTables {
  accuracyForecasts: ForecastTable;
  accuracyObservations: ObservationTable;
  accuracyTasks: TaskTable;
}
