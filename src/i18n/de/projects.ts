import type { Messages } from '../en/messages';

export const projects: Messages['projects'] = {};
