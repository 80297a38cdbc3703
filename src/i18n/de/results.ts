import type { Messages } from '../en/messages';

export const results: Messages['results'] = {
  title: 'Ergebnisse',
  table: {
    rank: 'Platz',
    lane: 'Bahn',
    athlete: 'Name',
    time: 'Zeit',
    rowHint: 'Öffnet das Video bei diesem Zieleinlauf',
    laneMenu: 'Status von Bahn {{lane}}',
    emptyLanes: 'Leere Bahnen',
  },
  winner: {
    label: 'Zielbild von Platz 1: {{names}}',
    unavailable: 'Dieses Bild ist nicht verfügbar',
  },
  noMarks: {
    title: 'Noch kein Zieleinlauf markiert',
    message: 'Gehe zu dem Bild, in dem jemand die Linie erreicht, und tippe auf die Bahn.',
    action: 'Zieleinlauf markieren',
  },
  start: {
    frame: 'Start auf Bild {{frameIndex}} gesetzt.',
    tapped: 'Start während der Aufnahme getippt, die Zeiten sind daher ungefähr.',
    notSet: 'Start nicht gesetzt, die Zeiten zählen daher ab Videobeginn.',
    show: 'Zeigen',
    set: 'Start setzen',
  },
  closeTie_one:
    'Bahn {{leadingLane}} und {{trailingLane}} sind mit {{time}} zeitgleich. Bahn {{leadingLane}} liegt ein Bild vorn.',
  closeTie_other:
    'Bahn {{leadingLane}} und {{trailingLane}} sind mit {{time}} zeitgleich. Bahn {{leadingLane}} liegt {{count}} Bilder vorn.',
  laneStatus: {
    none: 'Angetreten',
    noneMarked: 'Platziert nach der Markierung auf Bild {{frameIndex}}.',
    noneUnmarked: 'Steht als DNF in der Liste, bis die Bahn markiert ist.',
    dns: 'Nicht angetreten (DNS)',
    dq: 'Disqualifiziert (DQ)',
    empty: 'Leere Bahn',
    dnsUnmarked: 'Steht ohne Platz und Zeit in der Liste.',
    dnsMarked: 'Ohne Platz und Zeit. Die Markierung bleibt erhalten, falls du das zurücknimmst.',
    dqUnmarked: 'Steht ohne Platz und Zeit in der Liste.',
    dqMarked: 'Die anderen rücken auf. Das Zielbild bleibt im Bericht.',
    emptyUnmarked: 'Erscheint nicht in den Ergebnissen.',
    emptyMarked:
      'Erscheint nicht in den Ergebnissen. Die Markierung bleibt erhalten, falls du das zurücknimmst.',
  },
  history: {
    title: 'Prüfverlauf',
    empty: 'Dieses Rennen wurde noch nicht zur Auswertung geöffnet.',
    noChanges: 'Keine Änderungen',
    marksChanged_one: '{{count}} Änderung',
    marksChanged_other: '{{count}} Änderungen',
    showAll: 'Alle {{sessionCount}} zeigen',
  },
  actions: {
    markReviewed: 'Bestätigen',
    nextHeat: 'Nächster Lauf',
    repeat: 'Nochmal',
    repeatHint: 'Nimmt einen weiteren Lauf mit denselben Namen auf',
    exportPdf: 'Als PDF',
    saveVideo: 'Video sichern',
    share: 'Teilen',
  },
  progress: {
    frameImages: 'Zielbild {{imageNumber}} von {{imageCount}}',
    preparingPdf: 'Video wird geöffnet',
    printing: 'PDF wird erstellt',
    savingVideo: 'Video wird gesichert',
    sharingVideo: 'Video wird geteilt',
  },
  share: {
    pdf: 'PDF-Bericht',
    pdfDescription: 'Die Tabelle und alle Zielbilder',
    video: 'Video',
    videoDescription: 'Die ganze Aufnahme, ohne die Linie',
    text: 'Ergebnisse als Text',
    textDescription: 'Eine kurze Liste für eine Nachricht',
  },
  videoSaved: 'Video in deiner Fotomediathek gesichert.',
  missingFrameImages_one: '{{count}} Zielbild war nicht lesbar. Das PDF enthält trotzdem alle Ergebnisse.',
  missingFrameImages_other:
    '{{count}} Zielbilder waren nicht lesbar. Das PDF enthält trotzdem alle Ergebnisse.',
  problem: {
    pdfFailed: {
      title: 'Das PDF wurde nicht erstellt',
      message: 'Deine Ergebnisse sind sicher. Prüfe den freien Speicher und versuche es erneut.',
    },
    shareFailed: {
      title: 'Teilen war nicht möglich',
      message: 'Es wurde nichts gesendet. Schließe andere Teilen-Fenster und versuche es erneut.',
    },
    saveFailed: {
      title: 'Das Video wurde nicht gesichert',
      message: 'Es ist weiterhin hier in Finishframe. Prüfe den freien Speicher und versuche es erneut.',
    },
    photosDenied: {
      title: 'Hinzufügen zu Fotos erlauben',
      message:
        'Erlaube Finishframe in den Systemeinstellungen, Videos zu deiner Fotomediathek hinzuzufügen. Die App sieht deine Fotos nie an. PDF und Video kannst du trotzdem teilen.',
    },
    videoMissing: {
      title: 'Video nicht gefunden',
      message:
        'Die Aufnahme ist nicht mehr auf diesem Gerät. Die Ergebnisse kannst du als PDF oder Text teilen.',
    },
  },
};
