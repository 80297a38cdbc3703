import { readFile, stat } from 'node:fs/promises';

import { createI18n } from '@/i18n/createI18n';
import { formatRowProblem, formatStartListRejection } from '@/i18n/formatStartListError';
import { readStartListFile } from '@/logic/startList/parseStartList';

import { runFileCommand } from './runFileCommand';

runFileCommand('inspect:start-list', async (filePath) => {
  const { t } = createI18n('en');
  const file = { sizeBytes: (await stat(filePath)).size, readBytes: () => readFile(filePath) };
  const result = await readStartListFile(file, t('common.heat'));
  if (!result.ok) return { races: [], errors: [formatStartListRejection(result, t)] };

  const errors = result.rowErrors.map(
    (rowError) =>
      `${t('meet.import.row', { rowNumber: rowError.rowNumber })}: ${formatRowProblem(rowError, t)}`,
  );
  return { races: result.races, errors };
});
