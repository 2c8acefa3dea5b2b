import { defineMessages } from '../defineMessages';

export const suggestions = defineMessages({ en: {}, cs: {} });
