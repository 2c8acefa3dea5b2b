import { defineTranslations } from '../../i18n/translations';

const en = {
  title: 'Today',
  datePattern: 'EEEE d MMMM',
  newReports: 'New reports',
  overdueReports: 'Overdue reports',
  appointments: 'Appointments today',
  pendingPlaces: 'Places to review',
  setup: 'The district is not set up yet',
  setupText: 'Enter its name, centre and office e-mail.',
  staleForecast: 'The forecast is out of date',
  staleForecastText: 'It is missing or more than three hours old.',
  undeliveredMail_one: '{{count}} e-mail is not delivered',
  undeliveredMail_other: '{{count}} e-mails are not delivered',
  undeliveredMailText: 'Sending is retried. If this stays, tell whoever runs your mail server.',
  failingFeeds_one: '{{count}} feed is failing',
  failingFeeds_other: '{{count}} feeds are failing',
  failingFeedsText: 'The app keeps showing what it last received.',
  reportChart: 'Reports in the last 30 days',
  received: 'Received',
  resolved: 'Resolved',
  resolutionChart: 'Time to resolve',
  medianDays: 'Median, in days',
  day: 'Day',
  nextAppointments: 'Next appointments',
  allAppointments: 'The whole day',
  noAppointments: 'Nobody else is booked today.',
};

declare module '../../i18n/translations' {
  interface Namespaces {
    today: typeof en;
  }
}

export default defineTranslations('today', en, {
  title: 'Dnes',
  datePattern: 'EEEE d. MMMM',
  newReports: 'Nová hlášení',
  overdueReports: 'Hlášení po termínu',
  appointments: 'Dnešní rezervace',
  pendingPlaces: 'Místa ke schválení',
  setup: 'Městská část ještě není nastavená',
  setupText: 'Zadejte její název, střed a e-mail úřadu.',
  staleForecast: 'Předpověď není aktuální',
  staleForecastText: 'Chybí, nebo je starší než tři hodiny.',
  undeliveredMail_one: '{{count}} e-mail se nepodařilo doručit',
  undeliveredMail_few: '{{count}} e-maily se nepodařilo doručit',
  undeliveredMail_other: '{{count}} e-mailů se nepodařilo doručit',
  undeliveredMailText: 'Odeslání opakujeme. Pokud potíž trvá, obraťte se na správce pošty.',
  failingFeeds_one: '{{count}} zdroj dat nefunguje',
  failingFeeds_few: '{{count}} zdroje dat nefungují',
  failingFeeds_other: '{{count}} zdrojů dat nefunguje',
  failingFeedsText: 'Aplikace dál ukazuje naposledy načtená data.',
  reportChart: 'Hlášení za posledních 30 dní',
  received: 'Nahlášeno',
  resolved: 'Vyřešeno',
  resolutionChart: 'Doba řešení',
  medianDays: 'Medián ve dnech',
  day: 'Den',
  nextAppointments: 'Nejbližší rezervace',
  allAppointments: 'Celý den',
  noAppointments: 'Na dnešek už není nikdo objednaný.',
});
