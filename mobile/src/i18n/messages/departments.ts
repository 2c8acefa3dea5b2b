import { defineMessages } from '../defineMessages';

export const departments = defineMessages({
  en: {
    title: 'Departments',
    search: 'Name or topic',
    emptyTitle: 'No departments yet',
    emptyMessage: 'The office has not published its contacts yet.',
    call: 'Call',
    write: 'Write an e-mail',
    room: 'Room {{room}}',
    hours: 'Office hours',
    agenda: 'What it handles',
  },
  cs: {
    title: 'Odbory',
    search: 'Název či agenda',
    emptyTitle: 'Zatím žádné odbory',
    emptyMessage: 'Úřad své kontakty zatím nezveřejnil.',
    call: 'Zavolat',
    write: 'Napsat e-mail',
    room: 'Místnost {{room}}',
    hours: 'Úřední hodiny',
    agenda: 'Co vyřizuje',
  },
});
