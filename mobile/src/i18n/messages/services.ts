import { defineMessages } from '../defineMessages';

export const services = defineMessages({ en: {}, cs: {} });
