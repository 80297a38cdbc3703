import type { Messages } from '../en/messages';

export const meet: Messages['meet'] = {};
