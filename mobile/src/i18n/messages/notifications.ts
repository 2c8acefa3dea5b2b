import { defineMessages } from '../defineMessages';

export const notifications = defineMessages({
  en: {
    title: 'Notifications',
    channels: {
      news: 'News',
      events: 'Events',
      notices: 'Notice board',
      cleaning: 'Street cleaning',
      emergencies: 'Emergencies',
      personal: 'My requests',
      reminders: 'Reminders',
    },
    topicHints: {
      news: 'Important district updates',
      events: 'Culture, sport and more',
      notices: 'New official documents',
      cleaning: 'Date changes in my street',
      emergencies: 'Outages and warnings',
    },
    summary_one: '{{count}} new message',
    summary_other: '{{count}} new messages',
    deliveryNote:
      'Updates on your own reports, places and appointments always arrive. While the app is closed, any message can be delayed by hours, so do not rely on it alone in an emergency.',
    streetTitle: 'Where you live',
    streetNote:
      'With a street, you get its cleaning changes and only the alerts that affect it. Without one, you get every alert.',
    permission: {
      undetermined: {
        title: 'Notifications are not on yet',
        message: 'Hear about outages and replies without opening the app.',
        action: 'Allow',
      },
      denied: {
        title: 'Your phone blocks notifications',
        message: 'Messages only appear in the inbox.',
      },
    },
  },
  cs: {
    title: 'Oznámení',
    channels: {
      news: 'Aktuality',
      events: 'Akce',
      notices: 'Úřední deska',
      cleaning: 'Blokové čištění',
      emergencies: 'Výstrahy',
      personal: 'Moje podání',
      reminders: 'Připomínky',
    },
    topicHints: {
      news: 'Důležité zprávy z radnice',
      events: 'Kultura, sport a setkání',
      notices: 'Nové úřední dokumenty',
      cleaning: 'Změny termínů v mé ulici',
      emergencies: 'Havárie a varování',
    },
    summary_one: '{{count}} nová zpráva',
    summary_few: '{{count}} nové zprávy',
    summary_other: '{{count}} nových zpráv',
    deliveryNote:
      'Zprávy o vašich hlášeních, místech a rezervacích chodí vždy. Když je aplikace zavřená, může se každá zpráva zpozdit i o hodiny. V nouzi proto nespoléhejte jen na aplikaci.',
    streetTitle: 'Kde bydlíte',
    streetNote:
      'Když si uložíte ulici, dáme vám vědět o změnách jejího čištění a pošleme jen výstrahy, které se jí týkají. Jinak dostanete všechny výstrahy.',
    permission: {
      undetermined: {
        title: 'Oznámení nejsou zapnutá',
        message: 'O haváriích a odpovědích se dozvíte i bez otevření aplikace.',
        action: 'Povolit',
      },
      denied: {
        title: 'Telefon oznámení blokuje',
        message: 'Zprávy uvidíte jen v aplikaci.',
      },
    },
  },
});
