import type { Messages } from '../en/messages';

export const camera: Messages['camera'] = {};
