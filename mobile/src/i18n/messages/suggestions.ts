import { defineMessages } from '../defineMessages';

export const suggestions = defineMessages({
  en: {
    title: 'Suggestion',
    introduction:
      'What would make this app more useful to you? Your idea goes to the district office.',
    text: 'Your suggestion',
    email: 'E-mail (optional)',
    emailHint: 'Only if you would like a reply.',
    send: 'Send suggestion',
    sent: 'Thank you. Your suggestion has been sent.',
    faultTitle: 'Something broken outside?',
    faultMessage: 'Report a fault instead.',
  },
  cs: {
    title: 'Námět',
    introduction: 'Co by vám v aplikaci pomohlo? Váš nápad dostane úřad městské části.',
    text: 'Váš námět',
    email: 'E-mail (nepovinné)',
    emailHint: 'Jen pokud chcete odpověď.',
    send: 'Odeslat námět',
    sent: 'Děkujeme. Váš námět jsme odeslali.',
    faultTitle: 'Je venku něco rozbité?',
    faultMessage: 'Nahlaste raději závadu.',
  },
});
