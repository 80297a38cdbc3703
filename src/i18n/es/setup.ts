import type { Messages } from '../en/messages';

export const setup: Messages['setup'] = {};
