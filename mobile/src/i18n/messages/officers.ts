import { defineMessages } from '../defineMessages';

export const officers = defineMessages({
  en: {
    title: 'My police officer',
    prompt: 'We will show the municipal police officer who looks after it.',
    area: '{{name}} area',
    call: 'Call {{phone}}',
    hours: 'Office hours',
    streets: 'Streets in this area',
    severalAreas: 'This street runs through more than one area.',
    urgent: 'Urgent? Call {{phone}}',
    urgentHint: 'Municipal police, day and night',
    emptyTitle: 'No officer for this street',
    emptyMessage:
      '{{street}} has no area officer. The municipal police will help you day and night.',
  },
  cs: {
    title: 'Můj strážník',
    prompt: 'Ukážeme vám strážníka městské policie, který ji má na starosti.',
    area: 'Okrsek {{name}}',
    call: 'Volat {{phone}}',
    hours: 'Úřední hodiny',
    streets: 'Ulice v okrsku',
    severalAreas: 'Tato ulice prochází více okrsky.',
    urgent: 'Spěchá to? Volejte {{phone}}',
    urgentHint: 'Městská policie, nepřetržitě',
    emptyTitle: 'Ulice nemá svého strážníka',
    emptyMessage: 'Tato ulice nepatří do žádného okrsku. Městská policie vám pomůže kdykoli.',
  },
});
