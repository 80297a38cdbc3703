import type { Messages } from '../en/messages';

export const report: Messages['report'] = {};
