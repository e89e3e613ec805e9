import type { AccuracyTables } from '../accuracy/tables';
import type { AlertTables } from '../alerts/tables';
import type { FeedbackTables } from '../feedback/tables';
import type { ForecastTables } from '../forecast/tables';
import type { NotificationTables } from '../notifications/tables';
import type { RadarFrameTables } from '../radarFrames/tables';

export type Database = ForecastTables &
  NotificationTables &
  AlertTables &
  RadarFrameTables &
  FeedbackTables &
  AccuracyTables;
