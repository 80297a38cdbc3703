import type { Athlete, Rejection } from '../types';

export interface TableRow {
  /** Counted from 1, blank rows included, as a spreadsheet shows it. */
  rowNumber: number;
  cells: string[];
}

export interface NamedColumn {
  /** Zero-based. */
  index: number;
  header: string;
  normalizedHeader: string;
}

/** Zero-based column indexes. At least one of `eventIndex` and `heatIndex` is set. */
export interface ColumnLayout {
  eventIndex?: number;
  heatIndex?: number;
  laneIndex: number;
  /** In the order in which the parts of a name are joined. */
  nameIndexes: number[];
  columnCount: number;
  /** Precedes a heat number in an event name. */
  heatWord: string;
}

/** The rows under one header. A list that was printed in pages, or joined from several, repeats its header. */
export interface Section {
  layout: ColumnLayout;
  /** The named columns that `layout` does not use. */
  otherColumns: NamedColumn[];
  rows: TableRow[];
}

export interface StartListRace {
  eventName: string;
  /** The listed lanes only, in lane order. */
  athletes: Athlete[];
}

export type RowErrorCode =
  | 'aboveHeader'
  | 'extraCells'
  | 'eventMissing'
  | 'eventTooLong'
  | 'heatConflict'
  | 'heatNotNumber'
  | 'laneMissing'
  | 'laneNotNumber'
  | 'laneOutOfRange'
  | 'laneTaken'
  | 'nameTooLong';

export interface RowProblem {
  error: RowErrorCode;
  /** The cell that caused the error. */
  value?: string;
  /** For `laneTaken`, the row that holds the lane. */
  otherRowNumber?: number;
}

export type RowError = TableRow & RowProblem;

export interface StartList {
  ok: true;
  races: StartListRace[];
  rowErrors: RowError[];
  /** Title rows, and the headers of unused columns. */
  ignoredTexts: string[];
}

type StartListErrorCode =
  | 'tooLarge'
  | 'tooManyRows'
  | 'notUtf8'
  | 'empty'
  | 'unbalancedQuote'
  | 'headerNeeded'
  | 'eventColumnMissing'
  | 'laneColumnMissing'
  | 'nameColumnMissing'
  | 'duplicateColumn';

/** A problem with the whole list. */
export interface StartListRejection extends Rejection<StartListErrorCode> {
  rowNumber?: number;
  value?: string;
}

export type StartListResult = StartList | StartListRejection;
