import { type Clock, systemClock } from '@copriti/core/time';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { REQUEST_TIMEOUT_MS } from '@/services/api/apiClient';
import type { SqlDatabase } from '@/services/database/SqlDatabase';

const RUN_ID_KEY = 'dev.runId';
const CLOCK_OFFSET_KEY = 'dev.clockOffsetMs';

/** Returns the dev server's clock, and drops the responses that an earlier scenario left in `database`. */
export async function joinScenario(apiUrl: string, database: SqlDatabase): Promise<Clock> {
  try {
    const response = await fetch(`${apiUrl}/dev/state`, { signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) });
    const { runId, now } = (await response.json()) as { runId: string; now: number };
    await AsyncStorage.setItem(CLOCK_OFFSET_KEY, String(now - systemClock.getTime()));
    if (runId !== (await AsyncStorage.getItem(RUN_ID_KEY)))
      await database.execAsync('DELETE FROM response_cache');
    await AsyncStorage.setItem(RUN_ID_KEY, runId);
  } catch (error) {
    console.warn(`The dev server at ${apiUrl} is unreachable; keeping the previous scenario's clock.`, error);
  }

  const offsetMs = Number(await AsyncStorage.getItem(CLOCK_OFFSET_KEY));
  return { getTime: () => systemClock.getTime() + offsetMs };
}
