import type { Messages } from '../en/messages';

export const camera: Messages['camera'] = {
  close: 'Kamera schließen',
  starting: 'Kamera wird gestartet…',
  spaceLeft: 'Platz für {{minutes}} Min.',
  record: 'Aufnehmen',
  stop: 'Aufnahme beenden',
  recordingTime: 'Aufnahme läuft, {{time}}',
  turnAudioOff: 'Ton ausschalten',
  turnAudioOn: 'Ton einschalten',
  zoom: 'Zoom, {{zoom}}×',
  focusOnLine: 'Auf die Linie scharfstellen',
  preview: 'Kamerabild',
  line: {
    width: 'Linienbreite',
    move: 'Ziellinie verschieben',
    rotate: 'Ziellinie drehen',
  },
  start: {
    label: 'Start',
    hint: 'Bei Blitz oder Flagge tippen',
    done: 'Start gesetzt',
  },
  tip: {
    title: 'Der beste Standort',
    message: 'Erhöht, genau auf Zielhöhe, mit Stativ. Zieh dann die Linie auf die Ziellinie der Bahn.',
    dismiss: 'Tipp ausblenden',
  },
  permission: {
    title: 'Kamera erlauben',
    message:
      'Finishframe filmt den Zieleinlauf und nimmt das Startsignal auf. Die Videos bleiben auf diesem Gerät.',
  },
  cameraDenied: {
    title: 'Kein Zugriff auf die Kamera',
    message:
      'Finishframe braucht die Kamera für den Zieleinlauf. Erlaube sie in den Einstellungen und komm dann zurück.',
  },
  microphoneDenied: {
    title: 'Kein Zugriff auf das Mikrofon',
    message:
      'Der Startschuss hilft dir, den Start zu finden. Erlaube das Mikrofon in den Einstellungen oder nimm ohne Ton auf.',
    recordWithoutAudio: 'Ohne Ton aufnehmen',
  },
  noCamera: {
    title: 'Keine Kamera gefunden',
    message: 'Dieses Gerät hat keine Rückkamera, die Finishframe nutzen kann. Das Rennen bleibt unverändert.',
  },
  cameraFailed: {
    title: 'Die Kamera startet nicht',
    message: 'Schließe andere Apps, die die Kamera nutzen, und versuche es erneut.',
  },
  notice: {
    dismiss: 'Ausblenden',
    interrupted: 'Ein Anruf oder eine andere App nutzt die Kamera oder das Mikrofon.',
    lowStorage:
      'Nur noch {{megabytes}} MB frei. Ist der Speicher voll, endet die Aufnahme und wird gespeichert.',
    storageFull: 'Der Speicher ist voll. Schaffe Platz, um aufzunehmen.',
    rateFallback: 'Diese Kamera schafft keine {{requestedFps}} fps. Sie nimmt mit {{fps}} fps auf.',
    startFailed: 'Die Aufnahme hat nicht begonnen. Tippe noch einmal auf Aufnehmen.',
    lost: 'Die Aufnahme ging verloren, bevor ein Bild gespeichert war. Das Rennen ist unverändert.',
  },
  saving: 'Video wird gespeichert…',
  saved: {
    interrupted: 'Die Aufnahme wurde unterbrochen. Das Video ist bis dahin gespeichert.',
    sizeLimit: 'Der Speicher ist voll. Das Video ist bis dahin gespeichert.',
    lowFrameRate: 'Mit {{fps}} fps statt {{requestedFps}} fps aufgenommen.',
  },
  saveFailed: {
    title: 'Noch nicht gespeichert',
    message: 'Das Video ist noch auf diesem Gerät. Prüfe den freien Speicher und versuche es erneut.',
    discard: 'Aufnahme verwerfen',
  },
  discard: {
    title: 'Diese Aufnahme verwerfen?',
    message: 'Das Video wird endgültig gelöscht. Das Rennen bleibt, wie es vorher war.',
    confirm: 'Verwerfen',
  },
  reRecord: {
    title: 'Rennen neu aufnehmen?',
    message:
      'Das bisherige Video, seine Markierungen und Lesezeichen werden gelöscht, sobald das neue Video gespeichert ist.',
    confirm: 'Neu aufnehmen',
  },
};
