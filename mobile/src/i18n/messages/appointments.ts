import { defineMessages } from '../defineMessages';

export const appointments = defineMessages({ en: {}, cs: {} });
