import type { TFunction } from 'i18next';

import type { Athlete } from '@/logic/types';

/** A blank name reads "Lane n" in the current language. */
export function formatAthleteName({ lane, name }: Pick<Athlete, 'lane' | 'name'>, t: TFunction): string {
  return name || t('common.lane', { lane });
}
