import { parseLaneCell } from './cellValues';
import { inferLayout } from './inferLayout';
import { isHeaderRow, readHeader } from './readHeader';
import type { ColumnLayout, RowError, StartListRejection, TableRow } from './types';

/** The rows under one header. A list that was printed in pages, or joined from several, repeats its header. */
export interface Section {
  layout: ColumnLayout;
  rows: TableRow[];
}

interface SectionedTable {
  ok: true;
  sections: Section[];
  rowErrors: RowError[];
  ignoredTexts: string[];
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
    const ignoredTexts = rows.slice(0, titleCount).map(formatTitle);
    return { ok: true, sections: [{ layout, rows: tableRows }], rowErrors: [], ignoredTexts };
  }
  return { ok: false, error: 'headerNeeded' };
}

/** Finds the columns of each row, and sets the title rows aside. */
export function splitSections(rows: TableRow[], heatWord: string): SectionedTable | StartListRejection {
  const sections: Section[] = [];
  const leadingRows: TableRow[] = [];
  const unusedHeaders: string[] = [];
  let headerRejection: StartListRejection | undefined;

  for (const row of rows) {
    const header = isHeaderRow(row) ? readHeader(row, heatWord) : undefined;
    if (header?.ok) {
      sections.push({ layout: header.layout, rows: [] });
      for (const unusedHeader of header.unusedHeaders) unusedHeaders.push(unusedHeader);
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
    ignoredTexts: [...leadingRows.filter((row) => !isEntry(row)).map(formatTitle), ...new Set(unusedHeaders)],
  };
}
