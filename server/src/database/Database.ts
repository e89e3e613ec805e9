import type { ForecastTables } from '../forecast/tables';
import type { NotificationTables } from '../notifications/tables';

export type Database = ForecastTables & NotificationTables;
