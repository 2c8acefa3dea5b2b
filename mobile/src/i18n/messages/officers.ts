import { defineMessages } from '../defineMessages';

export const officers = defineMessages({ en: {}, cs: {} });
