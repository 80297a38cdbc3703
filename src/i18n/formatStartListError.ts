import type { TFunction } from 'i18next';

import { LANE_RANGE, MAX_NAME_LENGTH } from '@/logic/constants';
import type { RowProblem, StartListRejection } from '@/logic/startList/types';

const MAX_QUOTED_LENGTH = 30;

function truncateValue(value = ''): string {
  const codePoints = Array.from(value);
  return codePoints.length > MAX_QUOTED_LENGTH
    ? `${codePoints.slice(0, MAX_QUOTED_LENGTH).join('')}…`
    : value;
}

export function formatStartListRejection(
  { error, rowNumber, value }: StartListRejection,
  t: TFunction,
): string {
  return t(`meet.listError.${error}`, { rowNumber, value: truncateValue(value) });
}

export function formatRowProblem({ error, value, otherRowNumber }: RowProblem, t: TFunction): string {
  return t(`meet.rowError.${error}`, {
    value: truncateValue(value),
    otherRowNumber,
    maxLane: LANE_RANGE.max,
    maxLength: MAX_NAME_LENGTH,
  });
}
