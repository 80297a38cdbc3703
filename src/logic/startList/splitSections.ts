import { parseLaneCell } from './cellValues';
import { inferLayout } from './inferLayout';
import { isHeaderRow, readHeader } from './readHeader';
import type { RowError, Section, StartListRejection, TableRow } from './types';

interface SectionedTable {
  ok: true;
  sections: Section[];
  rowErrors: RowError[];
  titles: string[];
}

function listFilledCells({ cells }: TableRow): string[] {
  return cells.filter((cell) => cell !== '');
}

const formatTitle = (row: TableRow) => listFilledCells(row).join(' ');

/** Leading rows with one cell are titles, except that the last may be the subheading that names the event. */
function splitTableWithoutHeader(rows: TableRow[], heatWord: string): SectionedTable | StartListRejection {
  const firstEntryIndex = rows.findIndex((row) => listFilledCells(row).length > 1);
  for (const titleCount of [firstEntryIndex, firstEntryIndex - 1].filter((count) => count >= 0)) {
    const tableRows = rows.slice(titleCount);
    const layout = inferLayout(tableRows, heatWord);
    if (!layout || !tableRows[0]?.cells[layout.eventIndex ?? 0]) continue;
    const titles = rows.slice(0, titleCount).map(formatTitle);
    return { ok: true, sections: [{ layout, otherColumns: [], rows: tableRows }], rowErrors: [], titles };
  }
  return { ok: false, error: 'headerNeeded' };
}

/** Finds the columns of each row, and separates the title rows. */
export function splitSections(rows: TableRow[], heatWord: string): SectionedTable | StartListRejection {
  const sections: Section[] = [];
  const leadingRows: TableRow[] = [];
  let headerRejection: StartListRejection | undefined;

  for (const row of rows) {
    const header = isHeaderRow(row) ? readHeader(row, heatWord) : undefined;
    if (header?.ok) {
      sections.push({ layout: header.layout, otherColumns: header.otherColumns, rows: [] });
    } else {
      headerRejection ??= header;
      (sections[sections.length - 1]?.rows ?? leadingRows).push(row);
    }
  }

  const firstLayout = sections[0]?.layout;
  if (!firstLayout) return headerRejection ?? splitTableWithoutHeader(rows, heatWord);

  const isEntry = (row: TableRow) =>
    parseLaneCell(row.cells[firstLayout.laneIndex] ?? '') !== undefined &&
    firstLayout.nameIndexes.some((index) => row.cells[index]);
  return {
    ok: true,
    sections,
    rowErrors: leadingRows.filter(isEntry).map((row) => ({ ...row, error: 'aboveHeader' })),
    titles: leadingRows.filter((row) => !isEntry(row)).map(formatTitle),
  };
}
