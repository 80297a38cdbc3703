import type { Athlete } from '@/logic/types';

export const TYPICAL_NAMES = [
  'Maya Okafor',
  'Lena Fischer',
  'Amara Diallo',
  'Sofia Reyes',
  'Priya Nair',
  'Hana Sato',
  'Zoe Martin',
  'Ines Costa',
];

/** Markup, a replacement pattern, other scripts, the maximum length, and i18next syntax. */
export const SPECIAL_NAMES = [
  "<b>O'Neil & Co</b>",
  'A$&B',
  '山田 太郎',
  'محمد',
  'Nguyễn',
  'W'.repeat(60),
  '{{lane}} $t(common.back)',
  '"><img src=x>',
];

export function buildAthletes(
  names: readonly string[],
  statusByLane: Record<number, Athlete['status']> = {},
): Athlete[] {
  return names.map((name, index) => ({ lane: index + 1, name, status: statusByLane[index + 1] }));
}
