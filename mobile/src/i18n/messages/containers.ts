import { defineMessages } from '../defineMessages';

export const containers = defineMessages({ en: {}, cs: {} });
