/** The localStorage key under which the preview records which clip a `videoUri` stands for. */
export function getVideoKey(videoUri: string): string {
  return `preview-video:${videoUri}`;
}
