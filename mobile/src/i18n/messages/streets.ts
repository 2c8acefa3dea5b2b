import { defineMessages } from '../defineMessages';

export const streets = defineMessages({ en: {}, cs: {} });
