import { defineMessages } from '../defineMessages';

export const locationPicker = defineMessages({ en: {}, cs: {} });
