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

export function listFilledCells({ cells }: TableRow): string[] {
  return cells.filter((cell) => cell !== '');
}

const formatTitle = (row: TableRow) => listFilledCells(row).join(' ');

function splitTableWithoutHeader(rows: TableRow[], heatWord: string): SectionedTable | StartListRejection {
  const isEntry = (row: TableRow) => listFilledCells(row).length > 1;
  const firstEntryIndex = rows.findIndex(isEntry);
  const firstEntry = rows[firstEntryIndex];
  const layout = inferLayout(rows.filter(isEntry), heatWord);
  if (!layout || !firstEntry) return { ok: false, error: 'headerNeeded' };

  const titles = rows.slice(0, firstEntryIndex).map(formatTitle);
  return {
    ok: true,
    sections: [{ layout, rows: rows.slice(firstEntryIndex) }],
    rowErrors: [],
    ignoredTexts: titles,
  };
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
