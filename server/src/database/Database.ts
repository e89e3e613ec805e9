import type { ForecastTables } from '../forecast/tables';

export type Database = ForecastTables;
