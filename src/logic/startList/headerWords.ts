import { HEAT_WORDS } from '../eventGroups';

const RACE_WORDS = ['race', 'carrera', 'rennen'];

/** Words that may precede the number in a lane cell or a heat cell. */
export const LANE_PREFIXES = ['lane', 'ln', 'calle', 'carril', 'andarivel', 'bahn', 'startbahn'];
export const HEAT_PREFIXES = [
  ...HEAT_WORDS.map((word) => word.toLowerCase()),
  'ht',
  'tanda',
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
  firstName: [
    ...['firstname', 'first', 'givenname', 'forename', 'preferredname', 'preferredforename', 'legalforename'],
    ...['nombredepila', 'vorname'],
  ],
  lastName: [
    ...['lastname', 'last', 'surname', 'familyname', 'preferredsurname', 'legalsurname'],
    ...['apellidos', 'apellido', 'primerapellido', '1erapellido', 'apellido1', 'nachname', 'familienname'],
  ],
  secondLastName: ['segundoapellido', '2oapellido', 'apellido2'],
  name: [
    ...['athletename', 'fullname', 'competitorname', 'runnername', 'swimmername', 'studentname', 'pupilname'],
    ...['participantname', 'nombrecompleto', 'nombreyapellidos', 'apellidosynombre', 'nombredelatleta'],
    ...['namevorname', 'vorundnachname', 'name', 'names', 'nombre', 'nombres'],
    ...['athlete', 'athletes', 'competitor', 'participant', 'runner', 'swimmer', 'student', 'pupil'],
    ...['atleta', 'deportista', 'participante', 'corredor', 'corredora', 'nadador', 'nadadora'],
    ...['alumno', 'alumna', 'alumnoa'],
    ...['athlet', 'athletin', 'teilnehmer', 'teilnehmerin', 'sportler', 'sportlerin', 'laufer', 'lauferin'],
    ...['schwimmer', 'schwimmerin', 'schuler', 'schulerin'],
  ],
  /** Names the lane in a relay, where no athlete is listed. */
  team: ['team', 'teamname', 'equipo', 'mannschaft', 'staffel'],
};

/** Columns that hold either the division of a race, or a fact about each athlete of a mixed race. */
export const DIVISION_HEADER_WORDS = [
  ...['year', 'yeargroup', 'agegroup', 'category', 'curso', 'categoria'],
  ...['ak', 'altersklasse', 'klassenstufe', 'jahrgang'],
  ...['gender', 'sex', 'mf', 'boysgirls', 'sexo', 'genero', 'geschlecht', 'mw'],
];

/** Columns that distinguish the races of one event, in the order in which they follow it in an event name. */
export const QUALIFIER_HEADER_WORDS = [
  ...['distance', 'distancia', 'strecke', 'stroke', 'estilo', 'lage'],
  ...DIVISION_HEADER_WORDS,
  ...['round', 'ronda', 'fase', 'runde'],
];

/** Drops case, accents, spaces and punctuation: "Lane No." and "lane #" both give "laneno". */
export function normalizeHeader(cell: string): string {
  return cell
    .normalize('NFKD')
    .toLowerCase()
    .replace(/#/g, 'no')
    .replace(/[^a-z0-9]/g, '');
}
