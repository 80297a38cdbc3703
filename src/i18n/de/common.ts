import type { Messages } from '../en/messages';

export const common: Messages['common'] = {
  appName: 'Finishframe',
  back: 'Zurück',
  cancel: 'Abbrechen',
  close: 'Schließen',
  save: 'Speichern',
  done: 'Fertig',
  delete: 'Löschen',
  retry: 'Erneut versuchen',
  openSettings: 'Einstellungen öffnen',
  moreActions: 'Weitere Aktionen',
  decrease: '{{label}} verringern',
  increase: '{{label}} erhöhen',
  lane: 'Bahn {{lane}}',
  frame: 'Bild {{frameIndex}}',
  fps: '{{fps}} fps',
  pixels: '{{value}} px',
  finishLine: 'Ziellinie',
  heat: 'Lauf',
  status: {
    draft: 'Entwurf',
    recorded: 'Aufgenommen',
    reviewed: 'Geprüft',
  },
  textError: {
    required: 'Gib einen Namen ein.',
    tooLong: 'Verwende höchstens {{maxLength}} Zeichen.',
  },
  discard: {
    title: 'Änderungen verwerfen?',
    message: 'Deine Eingaben wurden noch nicht gespeichert.',
    confirm: 'Verwerfen',
    cancel: 'Weiter bearbeiten',
  },
  writeFailed: 'Die Änderung wurde nicht gespeichert. Prüfe den freien Speicher und versuche es erneut.',
};
