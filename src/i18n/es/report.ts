import type { Messages } from '../en/messages';

export const report: Messages['report'] = {
  frameRate: 'Frecuencia',
  start: {
    label: 'Salida',
    frame: 'fijada en el fotograma {{frameIndex}}',
    tapped: 'pulsada a mano (aproximada)',
    notSet: 'sin fijar (se cuenta desde el principio del vídeo)',
  },
  precision: {
    label: 'Tiempos',
    hundredth: 'redondeados al alza a 0.01 s',
    frame: 'en segundos y fotogramas',
  },
  status: {
    label: 'Estado',
    recorded: 'Provisional',
    reviewed: 'Revisada',
  },
  frame: 'Fotograma',
  gap: 'Dif.',
  outcome: {
    dq: 'DQ: descalificación',
    dnf: 'DNF: no terminó',
    dns: 'DNS: no tomó la salida',
  },
  bookmarks: 'Marcadores',
  unnamedBookmark: 'Marcador',
  frameImages: 'Fotogramas de llegada',
  frameImageUnavailable: 'Sin imagen de este fotograma',
  footer:
    'Cronometraje por vídeo con Finishframe. Un fotograma dura {{frameDurationMs}} ms. No es un cronometraje totalmente automático.',
};
