import { NOWCAST_STEP_MS } from '@copriti/core/nowcast';
import { expect, it } from 'vitest';
import { createRadarService } from '../../src/radar/radarService';
import { startTestServer } from '../support/testServer';
import { runWithShortTimeouts, UPSTREAM_FAULTS } from '../support/upstreamFaults';

const ONE_PIXEL = { width: 1, height: 1, ratesMmH: new Float32Array(1) };

it.each(UPSTREAM_FAULTS)('reports the radar fault %s and keeps the snapshot', async (fault) => {
  const { clock, context, standIns } = await startTestServer({ scenario: { radar: {} } });
  const { getSnapshot, refreshSnapshot } = createRadarService(context, async (task) =>
    task.kind === 'decode' ? [{ ...ONE_PIXEL, time: task.time }] : [],
  );
  await refreshSnapshot();
  standIns.setFault('radar', fault);
  clock.advanceTime(NOWCAST_STEP_MS);
  await expect(runWithShortTimeouts(refreshSnapshot)).rejects.toThrow();
  expect(getSnapshot()?.observedAt).toBe(Date.parse('2027-04-15T07:50:00+02:00'));
});
