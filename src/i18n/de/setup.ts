import type { Messages } from '../en/messages';

export const setup: Messages['setup'] = {
  title: 'Rennen anlegen',
  editTitle: 'Details ändern',
  eventName: 'Name des Wettbewerbs',
  eventNamePlaceholder: 'z. B. 100m Lauf 1',
  frameRate: 'Bildrate',
  frameInterval: 'Ein Bild alle {{intervalMs}} ms.',
  needsDaylight: 'Am besten bei Tageslicht.',
  maxRate: 'Diese Kamera nimmt mit bis zu {{fps}} fps auf.',
  recordedRate: 'Mit {{fps}} fps aufgenommen. Eine Änderung gilt für die nächste Aufnahme.',
  lanes: 'Bahnen',
  laneCount: 'Anzahl der Bahnen',
  athleteName: 'Name auf Bahn {{lane}}',
  emptyLane: 'Leere Bahn',
  moveLane: 'Name auf Bahn {{lane}} verschieben',
  moveTitle: '{{name}} verschieben auf',
  marksStay: 'Wenn du einen Namen verschiebst, bleibt die Markierung auf ihrer Bahn.',
  saveDraft: 'Als Entwurf',
  continue: 'Weiter',
  saveChanges: 'Änderungen speichern',
  removeMarks: {
    title_one: 'Eine Markierung entfernen?',
    title_other: '{{count}} Markierungen entfernen?',
    message_one: 'Mit weniger Bahnen entfällt die Markierung von Bahn {{lanes}}. Das Video bleibt erhalten.',
    message_other:
      'Mit weniger Bahnen entfallen die Markierungen der Bahnen {{lanes}}. Das Video bleibt erhalten.',
    confirm: 'Entfernen und speichern',
  },
};
