import type { Messages } from '../en/messages';

export const report: Messages['report'] = {
  frameRate: 'Bildrate',
  start: {
    label: 'Start',
    frame: 'auf Bild {{frameIndex}} gesetzt',
    tapped: 'von Hand getippt (ungefähr)',
    notSet: 'nicht gesetzt (Zeiten ab Videobeginn)',
  },
  precision: {
    label: 'Zeiten',
    hundredth: 'auf 0.01 s aufgerundet',
    frame: 'in Sekunden und Bildern',
  },
  status: {
    label: 'Status',
    recorded: 'Vorläufig',
    reviewed: 'Geprüft',
  },
  frame: 'Bild',
  gap: 'Rückstand',
  outcome: {
    dq: 'DQ: disqualifiziert',
    dnf: 'DNF: nicht im Ziel',
    dns: 'DNS: nicht angetreten',
  },
  bookmarks: 'Lesezeichen',
  unnamedBookmark: 'Lesezeichen',
  frameImages: 'Zielbilder',
  frameImageUnavailable: 'Dieses Bild ist nicht verfügbar',
  footer:
    'Videozeitnahme mit Finishframe. Ein Bild dauert {{frameDurationMs}} ms. Keine vollautomatische Zeitmessung.',
};
