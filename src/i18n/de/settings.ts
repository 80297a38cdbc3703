import type { Messages } from '../en/messages';

export const settings: Messages['settings'] = {
  title: 'Einstellungen',
  defaultWidth: 'Standardbreite',
  review: 'Auswertung',
  replayDuration: 'Replay-Dauer',
  seconds: '{{value}} s',
  precision: {
    label: 'Zeitgenauigkeit',
    hundredth: { label: '0.01 s', description: 'Auf Hundertstel aufgerundet: 10.20' },
    frame: { label: 'Ein Bild', description: 'Sekunden und Bilder: 10 s + 12 f' },
  },
  app: 'App',
  language: 'Sprache',
  appearance: { label: 'Darstellung', dark: 'Dunkel', light: 'Hell', system: 'System' },
  version: 'Finishframe {{version}}',
  privacy: 'Deine Rennen und Videos bleiben auf diesem Gerät.',
};
