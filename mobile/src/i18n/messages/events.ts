import { defineMessages } from '../defineMessages';

export const events = defineMessages({ en: {}, cs: {} });
