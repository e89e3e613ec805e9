// Runs the production parsers on recorded bulletins and feeds, and compares with the tables in their SOURCES.md.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { type Alert, listUnexpiredAlerts } from '@copriti/core/alerts';
import { getRomeDate, toEpochMs } from '@copriti/core/time';
import type { FeatureCollection, Geometry } from 'geojson';
import { extractEntry } from '../src/alerts/bulletin/extractEntry';
import { CAP_ENTRY_PATTERN, parseBulletin } from '../src/alerts/bulletin/parseBulletin';
import { parseCap } from '../src/alerts/bulletin/parseCap';
import { parseWarnings } from '../src/alerts/meteoalarm/parseWarnings';
import { createZone, findZone, type Zone } from '../src/alerts/zones';
import {
  type ExpectedBulletin,
  type ExpectedFeed,
  parseExpectedBulletins,
  parseExpectedFeeds,
} from './alertData/expectations';

type ZoneCollection = FeatureCollection<Geometry, { zona_codice: string; zona_nome: string }>;

const METEOALARM_TYPE_NAMES: Record<string, string> = { heat: 'high-temperature', storm: 'thunderstorm' };

const directory = process.argv[2] ?? '';
if (!directory) {
  console.error('Usage: npm run check:alerts -- RECORDING_DIRECTORY');
  process.exit(2);
}

function readRecording(filePath: string): Buffer {
  return readFileSync(path.join(directory, filePath));
}

function compareLines(label: string, actualLines: string[], expectedLines: string[]): void {
  const differences = [
    ...expectedLines.filter((line) => !actualLines.includes(line)).map((line) => `  missing: ${line}`),
    ...actualLines.filter((line) => !expectedLines.includes(line)).map((line) => `  unexpected: ${line}`),
  ];
  console.log(
    [`${label}: ${expectedLines.length} rows, ${differences.length} differences`, ...differences].join('\n'),
  );
  if (differences.length > 0) process.exitCode = 1;
}

/** A file that holds only the CAP message is resolved on `zones/zone.geojson`. */
async function readBulletin(filePath: string): Promise<{ alerts: Alert[]; zones: Zone[] }> {
  const file = readRecording(filePath);
  if (filePath.endsWith('_all.zip')) return parseBulletin(file);

  const cap = filePath.endsWith('.zip') ? (await extractEntry(file, CAP_ENTRY_PATTERN)).content : file;
  const { features } = JSON.parse(readRecording('zones/zone.geojson').toString()) as ZoneCollection;
  const zones = features.map(({ properties, geometry }) =>
    createZone(properties.zona_codice, properties.zona_nome, geometry),
  );
  return { ...parseCap(cap), zones };
}

function formatLevels(zoneAlerts: Alert[], date: string): string {
  const dayAlerts = zoneAlerts.filter((alert) => getRomeDate(alert.validFrom) === date);
  return ['flood', 'storm', 'landslide']
    .map((phenomenon) => dayAlerts.find((alert) => alert.phenomenon === phenomenon)?.level ?? 'green')
    .join(' / ');
}

async function checkBulletin({ fileId, dates, rows }: ExpectedBulletin): Promise<void> {
  const filePaths = readdirSync(directory, { recursive: true, encoding: 'utf8' });
  const filePath = filePaths.find((name) => name.includes(fileId) && /\.(xml|zip)$/.test(name));
  if (!filePath) return console.log(`${fileId}: skipped, no CAP file`);

  const { alerts, zones } = await readBulletin(filePath);
  const actualRows = rows.map(([name, lat, lon]) => {
    const zoneCode = findZone(zones, { lat: Number(lat), lon: Number(lon) })?.code;
    const zoneAlerts = alerts.filter((alert) => alert.areaCode === zoneCode);
    return [name, lat, lon, zoneCode, ...dates.map((date) => formatLevels(zoneAlerts, date))];
  });
  compareLines(filePath, actualRows.map(String), rows.map(String));
}

function formatWarning({ areaCode, level, phenomenon, validFrom, validTo }: Alert): string {
  const typeName = METEOALARM_TYPE_NAMES[phenomenon] ?? phenomenon;
  return [areaCode, level, typeName, validFrom, validTo].join().replaceAll(':00.000Z', 'Z');
}

function checkFeed({ filePath, referenceTime, unexpiredCount, activeCount, rows }: ExpectedFeed): void {
  if (!filePath.endsWith('.json')) return console.log(`${filePath}: skipped, not the JSON feed`);

  const warnings = listUnexpiredAlerts(parseWarnings(readRecording(filePath)), referenceTime);
  const activeWarnings = warnings.filter((warning) => toEpochMs(warning.validFrom) <= referenceTime);
  const listedWarnings = warnings.filter(({ areaCode }) =>
    rows.some(([regionCode]) => regionCode === areaCode),
  );
  compareLines(
    filePath,
    [`${warnings.length} unexpired`, `${activeWarnings.length} active`, ...listedWarnings.map(formatWarning)],
    [`${unexpiredCount} unexpired`, `${activeCount} active`, ...rows.map(String)],
  );
}

const sourcesText = readRecording('SOURCES.md').toString();
for (const bulletin of parseExpectedBulletins(sourcesText)) await checkBulletin(bulletin);
for (const feed of parseExpectedFeeds(sourcesText)) checkFeed(feed);
