export const report = {
  frameRate: 'Frame rate',
  start: {
    label: 'Start',
    frame: 'set on frame {{frameIndex}}',
    tapped: 'tapped by hand (approximate)',
    notSet: 'not set (timed from the beginning of the video)',
  },
  precision: {
    label: 'Times',
    hundredth: 'rounded up to 0.01 s',
    frame: 'in seconds and frames',
  },
  status: {
    label: 'Status',
    recorded: 'Provisional',
    reviewed: 'Reviewed',
  },
  frame: 'Frame',
  gap: 'Gap',
  outcome: {
    dq: 'DQ: disqualified',
    dnf: 'DNF: did not finish',
    dns: 'DNS: did not start',
  },
  bookmarks: 'Bookmarks',
  unnamedBookmark: 'Bookmark',
  frameImages: 'Finish frames',
  frameImageUnavailable: 'No picture of this frame',
  footer: 'Video timing by Finishframe. One frame is {{frameDurationMs}} ms. Not a fully automatic time.',
};
