import { defineMessages } from '../defineMessages';

export const about = defineMessages({ en: {}, cs: {} });
