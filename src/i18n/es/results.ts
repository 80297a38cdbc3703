import type { Messages } from '../en/messages';

export const results: Messages['results'] = {
  title: 'Resultados',
  table: {
    rank: 'Pos.',
    lane: 'Calle',
    athlete: 'Atleta',
    time: 'Tiempo',
    rowHint: 'Abre el vídeo en esta llegada',
    laneMenu: 'Estado de la calle {{lane}}',
    emptyLanes: 'Calles vacías',
  },
  winner: {
    label: 'Fotograma ganador: {{names}}',
    unavailable: 'Sin imagen de este fotograma',
  },
  noMarks: {
    title: 'Aún no hay llegadas marcadas',
    message: 'Avanza hasta el fotograma en que un atleta alcanza la línea y toca su calle.',
    action: 'Marcar llegadas',
  },
  start: {
    frame: 'Salida fijada en el fotograma {{frameIndex}}.',
    tapped: 'Salida pulsada durante la grabación: los tiempos son aproximados.',
    notSet: 'Salida sin fijar: los tiempos cuentan desde el principio del vídeo.',
    show: 'Ver',
    set: 'Fijar salida',
  },
  closeTie_one:
    'Las calles {{leadingLane}} y {{trailingLane}} empatan en {{time}}. La calle {{leadingLane}} llega un fotograma antes.',
  closeTie_other:
    'Las calles {{leadingLane}} y {{trailingLane}} empatan en {{time}}. La calle {{leadingLane}} llega {{count}} fotogramas antes.',
  laneStatus: {
    none: 'Compitió',
    noneMarked: 'Se clasifica por la marca del fotograma {{frameIndex}}.',
    noneUnmarked: 'Figura como DNF hasta que marques la calle.',
    dns: 'No tomó la salida (DNS)',
    dq: 'Descalificación (DQ)',
    empty: 'Calle vacía',
    dnsUnmarked: 'Figura sin puesto ni tiempo.',
    dnsMarked: 'Sin puesto ni tiempo. La marca se conserva por si lo deshaces.',
    dqUnmarked: 'Figura sin puesto ni tiempo.',
    dqMarked: 'Los demás suben un puesto. El fotograma de llegada sigue en el informe.',
    emptyUnmarked: 'No aparece en los resultados.',
    emptyMarked: 'No aparece en los resultados. La marca se conserva por si lo deshaces.',
  },
  history: {
    title: 'Historial de revisiones',
    empty: 'Esta carrera aún no se ha abierto para revisarla.',
    noChanges: 'Sin cambios',
    marksChanged_one: '{{count}} marca cambiada',
    marksChanged_other: '{{count}} marcas cambiadas',
    showAll: 'Ver las {{sessionCount}}',
  },
  actions: {
    markReviewed: 'Marcar revisada',
    nextHeat: 'Siguiente serie',
    repeat: 'Repetir',
    repeatHint: 'Graba otra serie con los mismos atletas',
    exportPdf: 'Crear PDF',
    saveVideo: 'Guardar vídeo',
    share: 'Compartir',
  },
  progress: {
    frameImages: 'Fotograma {{imageNumber}} de {{imageCount}}',
    preparingPdf: 'Abriendo el vídeo',
    printing: 'Creando el PDF',
    savingVideo: 'Guardando el vídeo',
    sharingVideo: 'Compartiendo el vídeo',
  },
  share: {
    pdf: 'Informe en PDF',
    pdfDescription: 'La tabla y todos los fotogramas de llegada',
    video: 'Vídeo',
    videoDescription: 'La grabación completa, sin la línea',
    text: 'Resultados en texto',
    textDescription: 'Una lista breve para pegar en un mensaje',
  },
  videoSaved: 'Vídeo guardado en tu galería.',
  missingFrameImages_one:
    'No se pudo leer {{count}} fotograma de llegada. El PDF incluye todos los resultados.',
  missingFrameImages_other:
    'No se pudieron leer {{count}} fotogramas de llegada. El PDF incluye todos los resultados.',
  problem: {
    pdfFailed: {
      title: 'No se pudo crear el PDF',
      message: 'Tus resultados están a salvo. Comprueba el espacio libre del teléfono y vuelve a intentarlo.',
    },
    shareFailed: {
      title: 'No se pudo compartir',
      message: 'No se ha enviado nada. Cierra cualquier otra ventana de compartir y vuelve a intentarlo.',
    },
    saveFailed: {
      title: 'El vídeo no se ha guardado',
      message: 'Sigue aquí, en Finishframe. Comprueba el espacio libre del teléfono y vuelve a intentarlo.',
    },
    photosDenied: {
      title: 'Permite añadir a tus fotos',
      message:
        'Para guardar el vídeo, permite en los ajustes del sistema que Finishframe añada elementos a tu galería. Nunca mira tus fotos. Aún puedes compartir el PDF o el vídeo.',
    },
    videoMissing: {
      title: 'Vídeo no encontrado',
      message:
        'La grabación ya no está en este teléfono. Aún puedes compartir los resultados en PDF o en texto.',
    },
  },
};
