import type { Messages } from '../en/messages';

export const settings: Messages['settings'] = {};
