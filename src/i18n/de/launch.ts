import type { Messages } from '../en/messages';

export const launch: Messages['launch'] = {
  goToProjects: 'Zu den Projekten',
  loadFailed: {
    title: 'Deine Rennen konnten nicht geöffnet werden',
    message: 'Der Speicher des Geräts hat nicht geantwortet. Es wurde nichts geändert oder gelöscht.',
  },
  unreadable: {
    title_one: '{{count}} Eintrag ist nicht lesbar',
    title_other: '{{count}} Einträge sind nicht lesbar',
    message:
      'Alles andere ist da. Die beschädigten Daten und ihre Videos bleiben unverändert auf diesem Gerät.',
  },
  recovered: {
    title: 'Aufnahme wiederhergestellt',
    message:
      'Die App wurde während der Aufnahme von {{eventName}} beendet. Das Video ist bis dahin gespeichert.',
  },
  lost: {
    title: 'Aufnahme verloren',
    message:
      'Die App wurde während der Aufnahme von {{eventName}} beendet, bevor das Video gespeichert war. Das Rennen ist unverändert.',
  },
  unsaved: {
    title: 'Aufnahme noch nicht gespeichert',
    message:
      'Das Video von {{eventName}} ist noch auf diesem Gerät, konnte aber nicht gespeichert werden. Öffne das Rennen, um es erneut zu versuchen.',
  },
  openRace: 'Rennen öffnen',
  notFound: {
    title: 'Hier ist nichts',
    message: 'Dieses Projekt oder Rennen gibt es nicht. Vielleicht wurde es gelöscht.',
  },
  unexpectedError: {
    title: 'Etwas ist schiefgelaufen',
    message: 'Deine gespeicherten Rennen und Videos sind sicher.',
  },
};
