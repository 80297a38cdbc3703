import type { Messages } from '../en/messages';

export const launch: Messages['launch'] = {
  goToProjects: 'Ir a proyectos',
  loadFailed: {
    title: 'No se pudieron abrir tus carreras',
    message: 'El almacenamiento del teléfono no respondió. No se ha cambiado ni eliminado nada.',
  },
  unreadable: {
    title_one: 'No se pudo leer {{count}} registro',
    title_other: 'No se pudieron leer {{count}} registros',
    message:
      'Todo lo demás está aquí. Los datos dañados y sus vídeos se conservan intactos en este teléfono.',
  },
  recovered: {
    title: 'Grabación recuperada',
    message: 'La app se cerró mientras grababa {{eventName}}. El vídeo se guardó hasta ese momento.',
  },
  lost: {
    title: 'Grabación perdida',
    message:
      'La app se cerró mientras grababa {{eventName}}, antes de poder guardar el vídeo. La carrera sigue como estaba.',
  },
  unsaved: {
    title: 'Grabación aún sin guardar',
    message:
      'El vídeo de {{eventName}} sigue en este teléfono, pero no se pudo guardar. Abre la carrera para reintentarlo.',
  },
  openRace: 'Abrir carrera',
  notFound: {
    title: 'Aquí no hay nada',
    message: 'Este proyecto o carrera no existe. Puede que se haya eliminado.',
  },
  unexpectedError: {
    title: 'Algo ha fallado',
    message: 'Tus carreras y vídeos guardados están a salvo.',
  },
};
