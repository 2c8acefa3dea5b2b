import { defineMessages } from '../defineMessages';

export const welcome = defineMessages({ en: {}, cs: {} });
