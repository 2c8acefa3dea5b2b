import { defineTranslations } from '../../i18n/translations';

const en = {
  title: 'Staff',
  create: 'Invite a colleague',
  sendInvitation: 'Send the invitation',
  resendInvitation: 'Send the invitation again',
  invitationSent: 'The invitation is on its way.',
  empty: 'Colleagues get a link by e-mail and choose their own password.',
  invited: 'Invited',
  deactivated: 'Deactivated',
  fields: {
    name: 'Name',
    email: 'E-mail',
    language: 'Language of e-mails',
    role: 'Role',
    isActive: 'Can sign in',
    isActiveHint: 'Turning this off signs them out everywhere at once.',
  },
  roleHints: {
    editor: 'Content, fault reports and shared places.',
    clerk: 'Appointments, fault reports and suggestions.',
    administrator: 'Everything, including staff and district settings.',
  },
};

declare module '../../i18n/translations' {
  interface Namespaces {
    staff: typeof en;
  }
}

export default defineTranslations('staff', en, {
  title: 'Zaměstnanci',
  create: 'Pozvat kolegu',
  sendInvitation: 'Poslat pozvánku',
  resendInvitation: 'Poslat pozvánku znovu',
  invitationSent: 'Pozvánka je na cestě.',
  empty: 'Kolegové dostanou e-mailem odkaz a heslo si zvolí sami.',
  invited: 'Pozvánka odeslána',
  deactivated: 'Deaktivováno',
  fields: {
    name: 'Jméno',
    email: 'E-mail',
    language: 'Jazyk e-mailů',
    role: 'Role',
    isActive: 'Může se přihlásit',
    isActiveHint: 'Vypnutím účet okamžitě odhlásíte ze všech zařízení.',
  },
  roleHints: {
    editor: 'Obsah, hlášení závad a sdílená místa.',
    clerk: 'Rezervace, hlášení závad a náměty.',
    administrator: 'Vše včetně zaměstnanců a nastavení městské části.',
  },
});
