import { defineMessages } from '../defineMessages';

export const departments = defineMessages({ en: {}, cs: {} });
