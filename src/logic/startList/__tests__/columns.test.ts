import { parseStartList } from '../parseStartList';

/** Each athlete as `event|lane|name`, followed by each row error's code. A refused list gives its code. */
function summarizeList(text: string, heatWord = 'Heat'): string[] | string {
  const result = parseStartList(text, heatWord);
  if (!result.ok) return result.error;
  return [
    ...result.races.flatMap(({ eventName, athletes }) =>
      athletes.map(({ lane, name }) => `${eventName}|${lane}|${name}`),
    ),
    ...result.rowErrors.map(({ error }) => error),
  ];
}

describe('with a header', () => {
  it.each([
    ['Lane No.,Athlete Name,Event Name,Heat #\n3,Ana,100m,2', '100m Heat 2|3|Ana'],
    ['Prueba;Nº de serie;Calle;Atleta\n100m;2;3;Ana', '100m Serie 2|3|Ana'],
    ['Wettkampf;Lauf-Nr.;Bahn;Läuferin\n100m;2;3;Ana', '100m Lauf 2|3|Ana'],
    ['Event No.,Event,Lane,Athlete No.,Athlete\n7,100m,3,412,Ana', '100m|3|Ana'],
    ['Event,Race,Lane,Name\n100m,2,3,Ana', '100m Heat 2|3|Ana'],
    ['Race,Lane,Name\n100m,3,Ana', '100m|3|Ana'],
    ['Heat,Lane,Name\n2,3,Ana', 'Heat 2|3|Ana'],
    ['Heat,Lane,Name\n100m Heat 2,3,Ana', '100m Heat 2|3|Ana'],
    ['Event,Lane,Team\n4x100m,3,Red House', '4x100m|3|Red House'],
    ['Event,Lane,Team,Name\n100m,3,Red House,Ana', '100m|3|Ana'],
    ['Event,Lane,Name,First name,Surname\n100m,3,Ana Souza,Ana,Souza', '100m|3|Ana Souza'],
    ['Prueba;Tanda;Calle;Alumno/a\n100m;2;3;Ana', '100m Heat 2|3|Ana'],
    ['Prueba;Calle;Nombre;1er Apellido;2º Apellido\n100m;3;Ana;García;Ruiz', '100m|3|Ana García Ruiz'],
    ['Event,Lane,Preferred name,Legal Surname\n100m,3,Ana,Souza', '100m|3|Ana Souza'],
    ['sep=;\nEvent;Lane;Name\n100m;3;Souza, Ana', '100m|3|Souza, Ana'],
    ['Event|Lane|Name\r100m|3|Ana\r', '100m|3|Ana'],
  ])('reads %j', (text, entry) => {
    expect(summarizeList(text)).toEqual([entry]);
  });

  it('follows a second header with another column order', () => {
    expect(summarizeList('Event,Lane,Name\n100m,3,Ana\nName,Lane,Event\nLi,4,200m')).toEqual([
      '100m|3|Ana',
      '200m|4|Li',
    ]);
  });

  it('lists the title and the unused columns', () => {
    expect(parseStartList('Sports Day\nEvent,House,Lane,Name\n100m,Red,3,Ana', 'Heat')).toMatchObject({
      ignoredTexts: ['Sports Day', 'House'],
    });
  });

  it('reports an athlete above the header, which is no title', () => {
    expect(summarizeList('100m,3,Ana\nEvent,Lane,Name\n100m,4,Li')).toEqual(['100m|4|Li', 'aboveHeader']);
  });

  it.each([
    ['Lane,Name\n3,Ana', 'eventColumnMissing'],
    ['Event,Position,Name\n100m,3,Ana', 'laneColumnMissing'],
    ['Event,Lane,House\n100m,3,Red', 'nameColumnMissing'],
    ['Event,Lane,Name,Lane,Name\n100m,3,Ana,4,Li', 'duplicateColumn'],
    ['Event,Lane,Name', 'empty'],
    [' \n,,\n', 'empty'],
  ])('refuses %j as %s', (text, error) => {
    expect(summarizeList(text)).toBe(error);
  });
});

describe('with a year, gender, category or round column', () => {
  it('keeps apart the races that share an event and a heat number', () => {
    const text = 'Event,Year,Gender,Heat,Lane,Name\n100m,7,Boys,1,3,Tom\n100m,7,Girls,1,2,Amy';

    expect(summarizeList(text)).toEqual(['100m Year 7 Boys Heat 1|3|Tom', '100m Year 7 Girls Heat 1|2|Amy']);
  });

  it('leaves out the column that is mixed within a race', () => {
    const text = 'Disziplin;AK;m/w;Lauf;Bahn;Name\n75m;W12;w;1;1;Eva\n75m;W13;w;1;2;Mia';

    expect(summarizeList(text)).toEqual(['75m w Lauf 1|1|Eva', '75m w Lauf 1|2|Mia']);
  });

  it('lists only the mixed column as unused', () => {
    const text = 'Event,Year,Gender,Lane,Name\n100m,7,Boys,1,Tom\n100m,8,Boys,2,Sam';

    expect(parseStartList(text, 'Heat')).toMatchObject({ ignoredTexts: ['Year'] });
  });

  it('fills a merged cell down', () => {
    const text = 'Prueba;Categoría;Calle;Atleta\n60m;Sub-12;1;Ana\n;;2;Eva\n;Sub-14;1;Sara';

    expect(summarizeList(text)).toEqual(['60m Sub-12|1|Ana', '60m Sub-12|2|Eva', '60m Sub-14|1|Sara']);
  });

  it('does not fill a cell down into another event', () => {
    const text = 'Event,Gender,Lane,Name\n100m,Girls,1,Amy\nMixed relay,,1,Red';

    expect(summarizeList(text)).toEqual(['100m Girls|1|Amy', 'Mixed relay|1|Red']);
  });

  it('keeps two strokes apart although their lanes do not collide', () => {
    const text = 'Distance,Stroke,Lane,Name\n50m,Free,3,Tom\n50m,Back,4,Sam';

    expect(summarizeList(text)).toEqual(['50m Free|3|Tom', '50m Back|4|Sam']);
  });

  it('does not fill a heat down into the final', () => {
    const text = 'Event,Round,Heat,Lane,Name\n100m,Semi,2,4,Tom\n100m,Final,,3,Sam';

    expect(summarizeList(text)).toEqual(['100m Semi Heat 2|4|Tom', '100m Final|3|Sam']);
  });

  it('does not repeat a value that the event names', () => {
    expect(summarizeList('Event,Gender,Lane,Name\nBoys 100m,Boys,3,Tom')).toEqual(['Boys 100m|3|Tom']);
  });

  it('puts the value before a heat that the event names', () => {
    const text = 'Event,Gender,Lane,Name\n100m Heat 1,Boys,3,Tom';

    expect(summarizeList(text)).toEqual(['100m Boys Heat 1|3|Tom']);
  });
});

describe('without a header', () => {
  it.each([
    ['a title', 'Sports Day\n100m Heat 1\t3\tAna\n100m Heat 1\t4\tLi'],
    ['a subheading', '100m Heat 1\t\t\n\t3\tAna\n\t4\tLi\n100m Heat 2\t\t\n\t1\tKim'],
    ['blank leading columns', '\t\t100m Heat 1\t3\tAna\n\t\t100m Heat 1\t4\tLi'],
    ['the heat after the event', '100m,1,3,Ana\n,,4,Li'],
    ['the heat at the end', '100m,3,Ana,1\n100m,4,Li,1'],
  ])('reads a list with %s', (_, text) => {
    expect(summarizeList(text)).toEqual(expect.arrayContaining(['100m Heat 1|3|Ana', '100m Heat 1|4|Li']));
  });

  it('joins the event and the heat with the word of the current language', () => {
    expect(summarizeList('100m,1,3,Ana\n100m,1,4,Li', 'Lauf')).toEqual([
      '100m Lauf 1|3|Ana',
      '100m Lauf 1|4|Li',
    ]);
  });

  it('splits on tabs although every name has two commas', () => {
    expect(summarizeList('100m\t3\tSouza, Ana, Jr\n100m\t4\tWei, Li, Sr')).toEqual([
      '100m|3|Souza, Ana, Jr',
      '100m|4|Wei, Li, Sr',
    ]);
  });

  it('fails only the row that has an extra cell', () => {
    expect(summarizeList('100m,3,Ana\n100m,4,Wei, Li')).toEqual(['100m|3|Ana', 'extraCells']);
  });

  it.each([
    ['the name first', 'Ana,3,100m Heat 1\nLi,4,100m Heat 1'],
    ['the lane first', '3,Ana,100m\n4,Li,100m'],
    ['a bib number after the lane', '100m,3,7,Ana\n100m,4,2,Li'],
    ['a bib number at the end', '100m,3,Ana,412\n100m,4,Li,87'],
    ['a fourth column of text', '100m,3,Ana,Red\n100m,4,Li,Blue'],
    ['a heat number instead of the event', '1,3,Ana\n1,4,Li'],
    ['two columns', '3,Ana\n4,Li'],
    ['one column', 'Ana\nLi'],
  ])('asks for a header when the list has %s', (_, text) => {
    expect(summarizeList(text)).toBe('headerNeeded');
  });
});
