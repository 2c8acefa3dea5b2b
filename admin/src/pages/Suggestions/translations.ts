import { defineTranslations } from '../../i18n/translations';

const en = {
  title: 'Suggestions',
  empty: 'Residents send ideas for the app from its Services tab.',
  statuses: { new: 'New', handled: 'Handled' },
  suggestion: 'Suggestion',
  noEmail: 'No e-mail for a reply',
  reply: 'Reply by e-mail',
  replySubject: 'Your suggestion for the app',
  markHandled: 'Mark as handled',
  markNew: 'Mark as new',
};

declare module '../../i18n/translations' {
  interface Namespaces {
    suggestions: typeof en;
  }
}

export default defineTranslations('suggestions', en, {
  title: 'Náměty',
  empty: 'Obyvatelé posílají náměty k aplikaci ze záložky Služby.',
  statuses: { new: 'Nový', handled: 'Vyřízený' },
  suggestion: 'Námět',
  noEmail: 'Bez e-mailu pro odpověď',
  reply: 'Odpovědět e-mailem',
  replySubject: 'Váš námět k aplikaci',
  markHandled: 'Označit jako vyřízený',
  markNew: 'Označit jako nový',
});
