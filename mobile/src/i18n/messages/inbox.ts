import { defineMessages } from '../defineMessages';

export const inbox = defineMessages({
  en: {
    title: 'Inbox',
    unreadLabel_one: 'Inbox, {{count}} unread message',
    unreadLabel_other: 'Inbox, {{count}} unread messages',
    unread: 'Unread',
    markAllRead: 'Mark all as read',
    markedRead: 'All messages are marked as read',
    settings: 'Notification settings',
    emptyTitle: 'No messages yet',
    emptyMessage: 'Alerts, news and updates on your reports will appear here.',
    chooseTopics: 'Choose topics',
  },
  cs: {
    title: 'Zprávy',
    unreadLabel_one: 'Zprávy, {{count}} nepřečtená',
    unreadLabel_few: 'Zprávy, {{count}} nepřečtené',
    unreadLabel_other: 'Zprávy, {{count}} nepřečtených',
    unread: 'Nepřečteno',
    markAllRead: 'Označit vše jako přečtené',
    markedRead: 'Všechny zprávy jsou označené jako přečtené',
    settings: 'Nastavení oznámení',
    emptyTitle: 'Zatím žádné zprávy',
    emptyMessage: 'Tady se objeví výstrahy, aktuality a novinky o vašich hlášeních.',
    chooseTopics: 'Vybrat témata',
  },
});
