const RACE_WORDS = ['race', 'carrera', 'rennen'];

/** The words for a heat that `parseEventName` knows, as written in an event name. Longer words precede their suffixes. */
export const HEAT_WORDS = ['Heat', 'Serie', 'Manga', 'Eliminatoria', 'Vorlauf', 'Zeitlauf', 'Lauf'];

/** Words that may precede the number in a lane cell or a heat cell. */
export const LANE_PREFIXES = ['lane', 'ln', 'calle', 'carril', 'andarivel', 'bahn', 'startbahn'];
export const HEAT_PREFIXES = [
  ...HEAT_WORDS.map((word) => word.toLowerCase()),
  'ht',
  'durchgang',
  ...RACE_WORDS,
];

/** "lane" gives "laneno", "lanenumber", "nodelane" and so on. */
function createNumberHeaders(words: readonly string[]): string[] {
  return words.flatMap((word) => [
    ...['no', 'nr', 'num', 'number', 'nummer'].map((suffix) => word + suffix),
    ...['n', 'no', 'node', 'num', 'numerode'].map((prefix) => prefix + word),
  ]);
}

/**
 * Headers in English, Spanish and German, as `normalizeHeader` returns them. An earlier word has priority.
 * "Race" is the event, or the heat if another column is the event.
 */
export const HEADER_WORDS = {
  event: [
    ...['eventname', 'eventtitle', 'nombredelaprueba', 'nombredelevento', 'wettkampfname'],
    ...['event', 'events', 'discipline', 'prueba', 'evento', 'disciplina'],
    ...['disziplin', 'wettkampf', 'wettbewerb', 'bewerb', 'racename'],
    ...RACE_WORDS,
    ...['distance', 'distancia', 'strecke', 'veranstaltung'],
    ...createNumberHeaders(['event', 'prueba', 'wettkampf']),
  ],
  heat: [...HEAT_PREFIXES, 'heats', ...createNumberHeaders(HEAT_PREFIXES)],
  lane: [...LANE_PREFIXES, 'lanes', ...createNumberHeaders(LANE_PREFIXES)],
  firstName: ['firstname', 'first', 'givenname', 'forename', 'nombredepila', 'vorname'],
  lastName: [
    ...['lastname', 'last', 'surname', 'familyname'],
    ...['apellidos', 'apellido', 'primerapellido', 'apellido1', 'nachname', 'familienname'],
  ],
  name: [
    ...['athletename', 'fullname', 'competitorname', 'runnername', 'swimmername', 'studentname', 'pupilname'],
    ...['participantname', 'nombrecompleto', 'nombreyapellidos', 'apellidosynombre', 'nombredelatleta'],
    ...['namevorname', 'vorundnachname', 'name', 'names', 'nombre', 'nombres'],
    ...['athlete', 'athletes', 'competitor', 'participant', 'runner', 'swimmer', 'student', 'pupil'],
    ...['atleta', 'deportista', 'participante', 'corredor', 'corredora', 'nadador', 'nadadora', 'alumno'],
    ...['athlet', 'athletin', 'teilnehmer', 'teilnehmerin', 'sportler', 'sportlerin', 'laufer', 'lauferin'],
    ...['schwimmer', 'schwimmerin', 'schuler', 'schulerin'],
  ],
  /** Names the lane in a relay, where no athlete is listed. */
  team: ['team', 'teamname', 'equipo', 'mannschaft', 'staffel'],
};

/** Drops case, accents, spaces and punctuation: "Lane No." and "lane #" both give "laneno". */
export function normalizeHeader(cell: string): string {
  return cell
    .normalize('NFKD')
    .toLowerCase()
    .replace(/#/g, 'no')
    .replace(/[^a-z0-9]/g, '');
}
