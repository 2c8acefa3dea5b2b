import { defineMessages } from '../defineMessages';

export const welcome = defineMessages({
  en: {
    title: 'Welcome to {{district}}',
    message: 'Choose your street and what you want to hear about. You can change both later.',
    topicsTitle: 'Notify me about',
    continue: 'Continue',
    skip: 'Skip',
  },
  cs: {
    title: '{{district}} vás vítá',
    message: 'Vyberte svou ulici a témata, která vás zajímají. Obojí můžete později změnit.',
    topicsTitle: 'Co vás zajímá',
    continue: 'Pokračovat',
    skip: 'Přeskočit',
  },
});
