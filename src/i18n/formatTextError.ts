import type { TFunction } from 'i18next';

import type { TextError } from '@/logic/textValidation';

export function formatTextError(
  error: TextError | undefined,
  maxLength: number,
  t: TFunction,
): string | undefined {
  return error && t(`common.textError.${error}`, { maxLength });
}
