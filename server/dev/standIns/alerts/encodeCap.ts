import type { CalendarDate, EpochMs } from '@copriti/core/time';
import { CAP_SEVERITIES, formatCapInstant, getCapValidity, type ZoneAlert } from './alertScenario';
import { STAND_IN_ZONES } from './standInZones';

const RISK_NAMES = { flood: 'IDRAULICO', storm: 'TEMPORALI', landslide: 'IDROGEOLOGICO' };
const GRADE_NAMES = { yellow: 'ORDINARIA', orange: 'MODERATA', red: 'ELEVATA' };
const COLOR_NAMES = { yellow: 'GIALLA', orange: 'ARANCIONE', red: 'ROSSA' };

export interface BulletinIssue {
  /** The first graded day. */
  date: CalendarDate;
  sentAt: EpochMs;
  updateCount: number;
  alerts: ZoneAlert[];
}

function encodeInfo(alert: ZoneAlert, scenarioDate: CalendarDate): string {
  const { zoneCode, level, phenomenon } = alert;
  const zone = STAND_IN_ZONES.find(({ code }) => code === zoneCode);
  const { onset, expires } = getCapValidity(alert, scenarioDate);
  return `
  <info>
    <category>Met</category>
    <event>${GRADE_NAMES[level]} CRITICITA' PER RISCHIO ${RISK_NAMES[phenomenon]} / ALLERTA ${COLOR_NAMES[level]}:</event>
    <urgency>Expected</urgency>
    <severity>${CAP_SEVERITIES[level]}</severity>
    <certainty>Likely</certainty>
    <onset>${onset}</onset>
    <expires>${expires}</expires>
    <area>
      <areaDesc>${zone?.name ?? zoneCode}</areaDesc>
      <geocode><valueName>Zona di Allerta</valueName><value>${zoneCode}</value></geocode>
    </area>
  </info>`;
}

export function encodeCap(
  { date, sentAt, updateCount, alerts }: BulletinIssue,
  scenarioDate: CalendarDate,
): string {
  return `<alert xmlns="urn:oasis:names:tc:emergency:cap:1.2">
  <identifier>DPC_BULLETIN_${date.replaceAll('-', '_')}_${updateCount + 1}</identifier>
  <sender>2.49.0.0.380.1</sender>
  <sent>${formatCapInstant(sentAt)}</sent>
  <status>Actual</status>
  <msgType>${updateCount === 0 ? 'Alert' : 'Update'}</msgType>
  <scope>Public</scope>
  <note>nessuna</note>${alerts.map((alert) => encodeInfo(alert, scenarioDate)).join('')}
</alert>`;
}
