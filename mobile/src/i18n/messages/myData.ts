import { defineMessages } from '../defineMessages';

export const myData = defineMessages({ en: {}, cs: {} });
