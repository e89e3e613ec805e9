import type { ActivityKey, ActivityVerdict, DateRange } from '@copriti/core/activities';
import type { IsoInstant } from '@copriti/core/time';
import type { SqlDatabase } from '@/services/database/SqlDatabase';

export interface Plan extends DateRange {
  id: number;
  activityKey: ActivityKey;
  /** Never the follow-me entry. */
  placeId: string;
  reminder: boolean;
  verdict: ActivityVerdict;
  bestStart: IsoInstant | null;
  /** When the reminder is or was due; `null` while none is scheduled. */
  reminderAt: IsoInstant | null;
}

type NewPlan = Omit<Plan, 'id' | 'reminderAt'>;

export async function listPlans(database: SqlDatabase): Promise<Plan[]> {
  const rows = await database.getAllAsync<Omit<Plan, 'reminder'> & { reminder: number }>(
    `SELECT id, activity_key AS activityKey, place_id AS placeId, from_date AS fromDate, to_date AS toDate,
            reminder, verdict, best_start AS bestStart, reminder_at AS reminderAt
     FROM plans ORDER BY COALESCE(best_start, to_date), id`,
    [],
  );
  return rows.map((row) => ({ ...row, reminder: row.reminder === 1 }));
}

/** Does nothing when the same activity, place and dates are already saved. */
export async function insertPlan(database: SqlDatabase, plan: NewPlan): Promise<void> {
  const { activityKey, placeId, fromDate, toDate, reminder, verdict, bestStart } = plan;
  await database.runAsync(
    `INSERT OR IGNORE INTO plans (activity_key, place_id, from_date, to_date, reminder, verdict, best_start)
     VALUES (?, ?, ?, ?, ?, ?, ?)`,
    [activityKey, placeId, fromDate, toDate, Number(reminder), verdict, bestStart],
  );
}

export async function updatePlanOutcome(
  database: SqlDatabase,
  { id, verdict, bestStart, reminderAt }: Pick<Plan, 'id' | 'verdict' | 'bestStart' | 'reminderAt'>,
): Promise<void> {
  await database.runAsync('UPDATE plans SET verdict = ?, best_start = ?, reminder_at = ? WHERE id = ?', [
    verdict,
    bestStart,
    reminderAt,
    id,
  ]);
}

export async function updatePlanReminder(
  database: SqlDatabase,
  { id, reminder }: Pick<Plan, 'id' | 'reminder'>,
): Promise<void> {
  await database.runAsync('UPDATE plans SET reminder = ?, reminder_at = NULL WHERE id = ?', [
    Number(reminder),
    id,
  ]);
}

export async function deletePlan(database: SqlDatabase, planId: number): Promise<void> {
  await database.runAsync('DELETE FROM plans WHERE id = ?', [planId]);
}
