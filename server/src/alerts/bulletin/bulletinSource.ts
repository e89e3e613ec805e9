import { type EpochMs, MINUTE_MS, toIsoInstant } from '@copriti/core/time';
import { createPolledDocument, type DocumentContext } from '../polledDocument';
import { type MunicipalityIndex, parseMunicipalityIndex } from './municipalityIndex';
import { type Bulletin, parseBulletin } from './parseBulletin';

/** The archive has about 5 MB. */
const ARCHIVE_TIMEOUT_MS = MINUTE_MS;

export interface BulletinSource {
  getBulletin: () => Bulletin | null;
  getMunicipalityIndex: () => MunicipalityIndex | null;
  getCheckedAt: () => EpochMs | null;
  refreshBulletin: () => Promise<void>;
}

export function createBulletinSource(context: DocumentContext, archiveUrl: URL): BulletinSource {
  const { logger } = context;
  const archive = createPolledDocument(context, {
    name: 'bulletin',
    parseBody: parseNewerBulletin,
    timeoutMs: ARCHIVE_TIMEOUT_MS,
  });
  const topology = createPolledDocument(context, {
    name: 'bulletinTopology',
    parseBody: parseMunicipalityIndex,
  });
  let topologyFileId: string | undefined;

  async function parseNewerBulletin(body: Buffer, previous: Bulletin | null): Promise<Bulletin> {
    const bulletin = await parseBulletin(body);
    // A CDN can serve the previous file for a while after the new one.
    if (previous && bulletin.issuedAt < previous.issuedAt && bulletin.expiresAt <= previous.expiresAt) {
      throw new Error(`Bulletin issued at ${toIsoInstant(bulletin.issuedAt)} precedes the one in use`);
    }
    const zoneCodes = new Set(bulletin.zones.map((zone) => zone.code));
    const unknownCodes = bulletin.alerts
      .map((alert) => alert.areaCode)
      .filter((code) => !zoneCodes.has(code));
    if (unknownCodes.length > 0) logger.error({ unknownCodes }, 'bulletin alerts name zones without a shape');
    return bulletin;
  }

  /** The TopoJSON can appear minutes after the archive. Until then the previous bulletin's lists apply. */
  async function refreshTopology(fileId: string): Promise<void> {
    try {
      await topology.refreshValue(new URL(`../topojson/${fileId}_today.json`, archiveUrl));
      topologyFileId = fileId;
    } catch (error) {
      logger.warn({ err: error, fileId }, 'municipality lists not updated');
    }
  }

  return {
    getBulletin: archive.getValue,
    getMunicipalityIndex: topology.getValue,
    getCheckedAt: archive.getCheckedAt,

    async refreshBulletin() {
      await topology.restoreValue();
      await archive.restoreValue();
      await archive.refreshValue(archiveUrl);
      const fileId = archive.getValue()?.fileId;
      if (fileId && fileId !== topologyFileId) await refreshTopology(fileId);
    },
  };
}
