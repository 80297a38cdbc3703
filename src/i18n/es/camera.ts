import type { Messages } from '../en/messages';

export const camera: Messages['camera'] = {
  close: 'Cerrar la cámara',
  starting: 'Iniciando la cámara…',
  spaceLeft: 'Espacio para {{minutes}} min',
  record: 'Grabar',
  stop: 'Detener la grabación',
  recordingTime: 'Grabando, {{time}}',
  turnAudioOff: 'Desactivar el sonido',
  turnAudioOn: 'Activar el sonido',
  zoom: 'Zoom, {{zoom}}×',
  focusOnLine: 'Enfocar la línea',
  preview: 'Imagen de la cámara',
  line: {
    width: 'Grosor',
    move: 'Mover la línea de meta',
    rotate: 'Girar la línea de meta',
  },
  start: {
    label: 'Salida',
    hint: 'Toca al ver el destello o la bandera',
    done: 'Salida fijada',
  },
  tip: {
    title: 'Dónde colocarte',
    message: 'En alto, alineado con la meta y con trípode. Luego arrastra la línea sobre la de la pista.',
    dismiss: 'Ocultar el consejo',
  },
  permission: {
    title: 'Permite la cámara',
    message: 'Finishframe graba la llegada y el sonido de la salida. Los vídeos se quedan en este teléfono.',
  },
  cameraDenied: {
    title: 'Sin acceso a la cámara',
    message: 'Finishframe necesita la cámara para grabar la llegada. Permítela en los ajustes y vuelve.',
  },
  microphoneDenied: {
    title: 'Sin acceso al micrófono',
    message: 'El disparo te ayuda a encontrar la salida. Permite el micrófono en los ajustes o graba sin él.',
    recordWithoutAudio: 'Grabar sin sonido',
  },
  noCamera: {
    title: 'No se encuentra la cámara',
    message: 'Este dispositivo no tiene una cámara trasera que Finishframe pueda usar. La carrera no cambia.',
  },
  cameraFailed: {
    title: 'La cámara no se ha iniciado',
    message: 'Cierra las demás aplicaciones que usen la cámara y vuelve a intentarlo.',
  },
  notice: {
    dismiss: 'Ocultar',
    interrupted: 'Una llamada u otra aplicación está usando la cámara o el micrófono.',
    lowStorage: 'Queda poco espacio: {{megabytes}} MB. Si se llena, la grabación se detiene y se guarda.',
    storageFull: 'No queda espacio. Libera almacenamiento para grabar.',
    rateFallback: 'Esta cámara no puede grabar a {{requestedFps}} fps. Grabará a {{fps}} fps.',
    startFailed: 'La grabación no ha empezado. Toca Grabar otra vez.',
    lost: 'La grabación se perdió antes de guardar ninguna imagen. La carrera sigue como estaba.',
  },
  saving: 'Guardando el vídeo…',
  saved: {
    interrupted: 'La grabación se interrumpió. El vídeo está guardado hasta ese momento.',
    sizeLimit: 'No queda espacio. El vídeo está guardado hasta ese momento.',
    lowFrameRate: 'Grabado a {{fps}} fps en lugar de {{requestedFps}} fps.',
  },
  saveFailed: {
    title: 'Aún no se ha guardado',
    message: 'El vídeo sigue en este teléfono. Comprueba el espacio libre y vuelve a intentarlo.',
    discard: 'Descartar la grabación',
  },
  discard: {
    title: '¿Descartar esta grabación?',
    message: 'El vídeo se elimina para siempre. La carrera sigue como estaba.',
    confirm: 'Descartar',
  },
  reRecord: {
    title: '¿Grabar de nuevo esta carrera?',
    message: 'El vídeo actual, sus marcas y sus marcadores se eliminan cuando se guarde el vídeo nuevo.',
    confirm: 'Grabar de nuevo',
  },
};
