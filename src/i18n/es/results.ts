import type { Messages } from '../en/messages';

export const results: Messages['results'] = {};
