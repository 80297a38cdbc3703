export const settings = {
  title: 'Settings',
  defaultWidth: 'Default width',
  review: 'Review',
  replayDuration: 'Replay duration',
  seconds: '{{value}} s',
  precision: {
    label: 'Time precision',
    hundredth: { label: '0.01 s', description: 'Rounded up to the next hundredth: 10.20' },
    frame: { label: 'One frame', description: 'Seconds and frames: 10 s + 12 f' },
  },
  app: 'App',
  language: 'Language',
  appearance: { label: 'Appearance', dark: 'Dark', light: 'Light', system: 'System' },
  version: 'Finishframe {{version}}',
  privacy: 'Your races and videos stay on this phone.',
};
