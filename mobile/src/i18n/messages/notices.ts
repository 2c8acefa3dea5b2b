import { defineMessages } from '../defineMessages';

export const notices = defineMessages({ en: {}, cs: {} });
