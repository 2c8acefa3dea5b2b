import { defineMessages } from '../defineMessages';

export const sharedPlaces = defineMessages({ en: {}, cs: {} });
