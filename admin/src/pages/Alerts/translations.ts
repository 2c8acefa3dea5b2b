import { defineTranslations } from '../../i18n/translations';

const en = {
  title: 'Alerts',
  create: 'Add alert',
  empty: 'A water outage or a storm warning appears as a banner on the app’s Home screen.',
  ended: 'Ended',
  endNow: 'Set the end to now',
  until: 'until {{time}}',
  wholeDistrict: 'Whole district',
  scope: 'Where and until when',
  fields: {
    title: 'Title',
    body: 'What is happening and what to do',
    severity: 'Severity',
    validTo: 'Valid until',
    validToHint: 'The banner disappears at this time.',
    streets: 'Streets',
    streetsHint:
      'Leave empty for the whole district. Everyone sees the banner; residents who saved another street get no notification.',
  },
  severities: { info: 'Information', warning: 'Warning', critical: 'Danger' },
};

declare module '../../i18n/translations' {
  interface Namespaces {
    alerts: typeof en;
  }
}

export default defineTranslations('alerts', en, {
  title: 'Výstrahy',
  create: 'Přidat výstrahu',
  empty: 'Odstávka vody nebo varování před bouřkou se zobrazí na úvodní obrazovce aplikace.',
  ended: 'Skončila',
  endNow: 'Nastavit konec na teď',
  until: 'do {{time}}',
  wholeDistrict: 'Celá městská část',
  scope: 'Kde a dokdy',
  fields: {
    title: 'Titulek',
    body: 'Co se děje a co dělat',
    severity: 'Závažnost',
    validTo: 'Platí do',
    validToHint: 'V tento čas výstraha z aplikace zmizí.',
    streets: 'Ulice',
    streetsHint:
      'Pro celou městskou část nechte prázdné. Výstrahu uvidí všichni; oznámení nedostane ten, kdo má uloženou jinou ulici.',
  },
  severities: { info: 'Informace', warning: 'Varování', critical: 'Nebezpečí' },
});
