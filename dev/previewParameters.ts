/** The preview's query parameters, read once at start. With none, the preview is a fresh install. */
export interface PreviewParameters {
  hasSampleData: boolean;
  /** Replaces the bundled clip that the fake camera returns. */
  clipUrl: string | null;
  maxFps: number;
  /** Any of `camera`, `microphone` and `photos`. */
  deniedPermissions: Set<string>;
  freeBytes: number;
  /** Names of the operations that the fakes fail. */
  failures: Set<string>;
}

export function parsePreviewParameters(queryString: string): PreviewParameters {
  const query = new URLSearchParams(queryString);
  return {
    hasSampleData: query.get('data') === 'sample',
    clipUrl: query.get('clip'),
    maxFps: Number(query.get('maxFps') ?? 240),
    deniedPermissions: new Set(query.get('deny')?.split(',')),
    freeBytes: Number(query.get('freeMb') ?? 32_000) * 1e6,
    failures: new Set(query.get('fail')?.split(',')),
  };
}
