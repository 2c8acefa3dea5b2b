import { defineMessages } from '../defineMessages';

export const magazine = defineMessages({ en: {}, cs: {} });
