const RACE_WORDS = ['race', 'carrera', 'rennen'];

/** Words that name a heat, as they are written in an event name. `parseEventName` knows each of them. */
export const HEAT_WORDS = ['Heat', 'Serie', 'Manga', 'Eliminatoria', 'Lauf', 'Vorlauf', 'Zeitlauf'];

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
  ],
  heat: [...HEAT_WORDS.map((word) => word.toLowerCase()), 'heats', 'ht', 'durchgang', ...RACE_WORDS],
  lane: ['lane', 'lanes', 'ln', 'calle', 'carril', 'andarivel', 'bahn', 'startbahn'],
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

const NUMBER_AFFIX = /^(?:n[o°]?|num|numero) (?:de )?| ?(?:number|nummer)$| (?:no|nr|num)$/;

/** Drops case, accents, punctuation and a word for "number": "Lane No." gives "lane". */
export function normalizeHeader(cell: string): string {
  return cell
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f.]/g, '')
    .replace(/[^a-z0-9]+/g, ' ')
    .trim()
    .replace(NUMBER_AFFIX, '')
    .replace(/ /g, '');
}
