import { defineMessages } from '../defineMessages';

export const sos = defineMessages({
  en: {
    title: 'SOS',
    buttonLabel: 'SOS, emergency numbers',
    utilities: 'Utility failures',
    callLabel: '{{name}}, call {{phone}}',
  },
  cs: {
    title: 'SOS',
    buttonLabel: 'SOS, tísňová čísla',
    utilities: 'Poruchy a havárie',
    callLabel: '{{name}}, zavolat na {{phone}}',
  },
});
