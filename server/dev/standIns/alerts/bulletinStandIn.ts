import { addDays, getRomeClockTime, getRomeDate, getRomeInstant } from '@copriti/core/time';
import { Router } from 'express';
import { zipSync } from 'fflate';
import type { StandIn, StandInContext } from '../standIn';
import { alertScenarioSchema } from './alertScenario';
import { type BulletinIssue, encodeCap } from './encodeCap';
import { encodeAttributes, encodeShapes } from './encodeShapefile';
import { STAND_IN_ZONES } from './standInZones';

const DAILY_ISSUE_TIME = '14:55';

function getFileId({ sentAt }: BulletinIssue): string {
  return `${getRomeDate(sentAt)}_${getRomeClockTime(sentAt)}`.replace(/[-:]/g, '');
}

/** The server reads only the properties, so the geometries are null. */
function buildTopology(objectName: string): object {
  const geometries = STAND_IN_ZONES.map(({ name, municipality }) => ({
    type: null,
    properties: { 'Nome zona': name, Comuni: [municipality] },
  }));
  return {
    type: 'Topology',
    arcs: [],
    objects: { [objectName]: { type: 'GeometryCollection', geometries } },
  };
}

/** The civil protection bulletin's files. The bulletin always grades the clock's date and the next one. */
export function createBulletinStandIn({ scenario, clock }: StandInContext): StandIn {
  const { bulletin, updates } = alertScenarioSchema.parse(scenario.alerts);

  function getLatestIssue(): BulletinIssue {
    const date = getRomeDate(clock.getTime());
    const updateTimes = updates
      .map(({ time }) => getRomeInstant(scenario.date, time))
      .filter((time) => time <= clock.getTime());
    return {
      date,
      sentAt: Math.max(getRomeInstant(addDays(date, -1), DAILY_ISSUE_TIME), ...updateTimes),
      updateCount: updateTimes.length,
      alerts: updates[updateTimes.length - 1]?.bulletin ?? bulletin,
    };
  }

  const router = Router()
    .get('/all/latest_all.zip', (_request, response) => {
      const issue = getLatestIssue();
      const fileId = getFileId(issue);
      const entries = {
        [`Cap_${fileId}.xml`]: Buffer.from(encodeCap(issue, scenario.date)),
        [`${fileId}_today.shp`]: encodeShapes(STAND_IN_ZONES),
        [`${fileId}_today.dbf`]: encodeAttributes(STAND_IN_ZONES),
      };
      response.send(Buffer.from(zipSync(entries, { mtime: issue.sentAt })));
    })
    .get('/topojson/:objectName.json', (request, response) => {
      const { objectName } = request.params;
      if (objectName === `${getFileId(getLatestIssue())}_today`) response.json(buildTopology(objectName));
      else response.sendStatus(404);
    });

  return { router, getEnvironment: (baseUrl) => ({ ALERT_BULLETIN_URL: `${baseUrl}/all/latest_all.zip` }) };
}
