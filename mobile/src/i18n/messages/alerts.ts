import { defineMessages } from '../defineMessages';

export const alerts = defineMessages({
  en: {
    title: 'Alert',
    severities: { info: 'Information', warning: 'Warning', critical: 'Danger' },
    bannerMessage: '{{severity}} · until {{time}}',
    ended: 'This alert has ended',
    issueTime: 'Issued',
    endTime: 'Ended',
    expectedEndTime: 'Expected end',
    wholeDistrict: 'The whole district',
    affectedArea: 'Affected area',
    affectsMyStreet: 'Your street is affected',
    sosTitle: 'Emergency numbers',
    sosSubtitle: 'Rescue, water, gas and power',
  },
  cs: {
    title: 'Výstraha',
    severities: { info: 'Informace', warning: 'Varování', critical: 'Nebezpečí' },
    bannerMessage: '{{severity}} · do {{time}}',
    ended: 'Tato výstraha už skončila',
    issueTime: 'Vydáno',
    endTime: 'Konec',
    expectedEndTime: 'Předpokládaný konec',
    wholeDistrict: 'Celá městská část',
    affectedArea: 'Dotčená oblast',
    affectsMyStreet: 'Týká se i vaší ulice',
    sosTitle: 'Tísňová čísla',
    sosSubtitle: 'Záchranáři, voda, plyn, elektřina',
  },
});
