import { Directory, Paths } from 'expo-file-system';

const CACHE_DIRECTORY_NAME = 'shared';
/** A share target can read its file after the sheet has closed: an Android upload, or an AirDrop transfer. */
const RETENTION_MS = 15 * 60_000;

export interface ShareCache {
  /** Runs `share` with the directory for `key`, and deletes that directory `RETENTION_MS` after its last use. */
  runInDirectory(key: string, share: (directory: Directory) => Promise<void>): Promise<void>;
}

async function deleteDirectory(directory: Directory): Promise<void> {
  if (directory.exists) directory.delete();
}

/** Temporary files for the share sheet. Creating the cache also expires the files of earlier launches. */
export function createShareCache(): ShareCache {
  const rootDirectory = new Directory(Paths.cache, CACHE_DIRECTORY_NAME);
  const timersByKey = new Map<string, ReturnType<typeof setTimeout>>();

  function scheduleDeletion(directory: Directory, delayMs: number): void {
    const timer = setTimeout(() => {
      timersByKey.delete(directory.name);
      // The next launch repeats a deletion that fails here.
      void Promise.allSettled([deleteDirectory(directory)]);
    }, delayMs);
    timersByKey.set(directory.name, timer);
  }

  async function expireEarlierDirectories(): Promise<void> {
    if (!rootDirectory.exists) return;
    for (const directory of rootDirectory.list().filter((entry) => entry instanceof Directory)) {
      const ageMs = Date.now() - (directory.info().modificationTime ?? 0);
      scheduleDeletion(directory, Math.max(0, RETENTION_MS - ageMs));
    }
  }

  // An unreadable cache must not stop the launch.
  void Promise.allSettled([expireEarlierDirectories()]);

  return {
    async runInDirectory(key, share) {
      clearTimeout(timersByKey.get(key));
      const directory = new Directory(rootDirectory, key);
      directory.create({ intermediates: true, idempotent: true });
      try {
        await share(directory);
      } finally {
        scheduleDeletion(directory, RETENTION_MS);
      }
    },
  };
}
