import type { Messages } from '../en/messages';

export const common: Messages['common'] = {
  appName: 'Finishframe',
  back: 'Atrás',
  cancel: 'Cancelar',
  close: 'Cerrar',
  save: 'Guardar',
  done: 'Listo',
  delete: 'Eliminar',
  retry: 'Reintentar',
  openSettings: 'Abrir ajustes',
  moreActions: 'Más acciones',
  decrease: 'Reducir {{label}}',
  increase: 'Aumentar {{label}}',
  lane: 'Calle {{lane}}',
  frame: 'Fotograma {{frameIndex}}',
  fps: '{{fps}} fps',
  pixels: '{{value}} px',
  finishLine: 'Línea de meta',
  heat: 'Serie',
  status: {
    draft: 'Borrador',
    recorded: 'Grabada',
    reviewed: 'Revisada',
  },
  textError: {
    required: 'Escribe un nombre.',
    tooLong: 'Usa {{maxLength}} caracteres como máximo.',
  },
  discard: {
    title: '¿Descartar los cambios?',
    message: 'Lo que has escrito no se ha guardado.',
    confirm: 'Descartar',
    cancel: 'Seguir editando',
  },
  writeFailed: 'El cambio no se ha guardado. Comprueba el espacio libre y vuelve a intentarlo.',
};
