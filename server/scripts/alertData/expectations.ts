// Reads the tables of expected results in a recording directory's SOURCES.md.

/** The rows of a Markdown table without its header and separator, each as its cells without backticks. */
function parseTables(markdown: string): string[][][] {
  return (markdown.match(/(^\|.*\|\n?)+/gm) ?? []).map((table) =>
    table
      .trim()
      .split('\n')
      .slice(2)
      .map((row) =>
        row
          .replaceAll('`', '')
          .split('|')
          .slice(1, -1)
          .map((cell) => cell.trim()),
      ),
  );
}

export interface ExpectedBulletin {
  fileId: string;
  dates: string[];
  /** Name, latitude, longitude, zone code, and `flood / storm / landslide` levels for each date. */
  rows: string[][];
}

export interface ExpectedFeed {
  filePath: string;
  referenceTime: number;
  unexpiredCount: number;
  activeCount: number;
  /** Region code, level, phenomenon, onset and expiry of every unexpired warning in the regions that appear. */
  rows: string[][];
}

export function parseExpectedBulletins(markdown: string): ExpectedBulletin[] {
  return markdown
    .split(/^### /m)
    .slice(1)
    .map((section) => ({
      fileId: section.slice(0, section.indexOf(':')),
      dates: section.match(/(?<=(today|tomorrow) = )[\d-]+/g) ?? [],
      rows: parseTables(section)[0] ?? [],
    }));
}

export function parseExpectedFeeds(markdown: string): ExpectedFeed[] {
  const [feedRows = [], warningRows = []] = parseTables(
    markdown.slice(markdown.indexOf('## Expected MeteoAlarm')),
  );
  return feedRows.map(([filePath = '', referenceTime = '', , , unexpiredCount, activeCount]) => ({
    filePath,
    referenceTime: Date.parse(referenceTime),
    unexpiredCount: Number(unexpiredCount),
    activeCount: Number(activeCount),
    rows: warningRows.filter(([fileName = '']) => filePath.endsWith(fileName)).map((row) => row.slice(1)),
  }));
}
