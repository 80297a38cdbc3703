import type { Messages } from '../en/messages';

export const settings: Messages['settings'] = {
  title: 'Ajustes',
  defaultWidth: 'Grosor predeterminado',
  review: 'Revisión',
  replayDuration: 'Duración de la repetición',
  seconds: '{{value}} s',
  precision: {
    label: 'Precisión del tiempo',
    hundredth: { label: '0.01 s', description: 'Redondeo a la centésima superior: 10.20' },
    frame: { label: 'Un fotograma', description: 'Segundos y fotogramas: 10 s + 12 f' },
  },
  app: 'Aplicación',
  language: 'Idioma',
  appearance: { label: 'Aspecto', dark: 'Oscuro', light: 'Claro', system: 'Sistema' },
  version: 'Finishframe {{version}}',
  privacy: 'Tus carreras y vídeos se quedan en este teléfono.',
};
