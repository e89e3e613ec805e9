const POLL_INTERVAL_MS = 100;

/** Opening a file for writing fails while another page holds it. The write is abandoned, so the file is unchanged. */
async function isFileLocked(file: FileSystemFileHandle): Promise<boolean> {
  try {
    await (await file.createWritable()).abort();
    return false;
  } catch (error) {
    if (error instanceof DOMException && error.name === 'NoModificationAllowedError') return true;
    throw error;
  }
}

/**
 * In a browser, expo-sqlite fails for good if its files are locked when it starts. The page before a reload can
 * hold them for two more seconds, and another tab until it closes.
 */
export async function waitForDatabaseFiles(): Promise<void> {
  const root = await navigator.storage.getDirectory();
  const directory = await root.getDirectoryHandle('expo-sqlite', { create: true });
  for await (const fileName of directory.keys()) {
    const file = await directory.getFileHandle(fileName);
    while (await isFileLocked(file)) await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
  }
}
