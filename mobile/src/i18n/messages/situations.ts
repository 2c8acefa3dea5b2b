import { defineMessages } from '../defineMessages';

export const situations = defineMessages({ en: {}, cs: {} });
