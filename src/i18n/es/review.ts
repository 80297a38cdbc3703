import type { Messages } from '../en/messages';

export const review: Messages['review'] = {};
