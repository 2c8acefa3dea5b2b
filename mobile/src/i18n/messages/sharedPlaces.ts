import { defineMessages } from '../defineMessages';

export const sharedPlaces = defineMessages({
  en: {
    shareTitle: 'Share a place',
    intro:
      'Know a spot worth seeing? Once the office approves it, everyone finds it on the map. Nobody sees who shared it.',
    name: 'Name of the place',
    description: 'What makes it interesting?',
    locationRequired: 'Say where the place is.',
    streetRequired:
      'We cannot place this address. Type a street of the district, or pick the spot on the map.',
    send: 'Send for approval',
    sent: 'Thank you. The office will look at your place.',
    myTitle: 'My places',
    emptyTitle: 'No places shared yet',
    emptyMessage: 'A view, a tree, a quiet bench: show your neighbours a place that you like.',
    statuses: { pending: 'Pending', approved: 'On the map', rejected: 'Not approved' },
    pendingNote: 'It appears on the map once the office approves it.',
    reason: 'Reason: {{reason}}',
    deleteLabel: 'Delete {{name}}',
    deleteTitle: 'Delete “{{name}}”?',
    deleteMessage: 'The place and its photo are removed for everyone. This cannot be undone.',
    deleted: 'Place deleted',
  },
  cs: {
    shareTitle: 'Sdílet místo',
    intro:
      'Znáte místo, které stojí za vidění? Až ho úřad schválí, najdou ho všichni na mapě. Nikdo neuvidí, kdo ho sdílel.',
    name: 'Název místa',
    description: 'Čím je zajímavé?',
    locationRequired: 'Uveďte, kde místo je.',
    streetRequired:
      'Tuto adresu neumíme najít. Napište ulici v městské části, nebo vyberte místo na mapě.',
    send: 'Odeslat ke schválení',
    sent: 'Děkujeme. Úřad vaše místo posoudí.',
    myTitle: 'Moje místa',
    emptyTitle: 'Zatím jste nic nesdíleli',
    emptyMessage: 'Vyhlídka, strom, klidná lavička: ukažte sousedům místo, které máte rádi.',
    statuses: { pending: 'Čeká na schválení', approved: 'Na mapě', rejected: 'Neschváleno' },
    pendingNote: 'Na mapě se objeví, až ho úřad schválí.',
    reason: 'Důvod: {{reason}}',
    deleteLabel: 'Smazat místo {{name}}',
    deleteTitle: 'Smazat „{{name}}“?',
    deleteMessage: 'Místo se smaže i s fotkou a zmizí z mapy. Tento krok nelze vrátit.',
    deleted: 'Místo smazáno',
  },
});
