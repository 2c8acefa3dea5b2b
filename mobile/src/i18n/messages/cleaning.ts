import { defineMessages } from '../defineMessages';

export const cleaning = defineMessages({ en: {}, cs: {} });
