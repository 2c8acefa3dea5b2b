import { defineTranslations } from '../i18n/translations';

const en = {
  menu: 'Menu',
  skipToContent: 'Skip to content',
  groups: {
    residents: 'Residents',
    publishing: 'Publishing',
    district: 'District',
    administration: 'Administration',
  },
  colorSchemes: { auto: 'System theme', light: 'Light theme', dark: 'Dark theme' },
  signIn: 'Sign in',
  signInText: 'The back office of your district’s app.',
  signOut: 'Sign out',
  sessionEnded: 'Sign in to continue',
  sessionEndedText: 'You were signed out. What you typed is still on the page.',
  email: 'E-mail',
  password: 'Password',
  forgotPassword: 'Forgot your password?',
  forgotPasswordText: 'We will send you a link to choose a new one.',
  sendLink: 'Send the link',
  linkSent: 'If this address has an account, the link is on its way. It works for an hour.',
  backToSignIn: 'Back to sign-in',
  setPassword: 'Choose a password',
  setPasswordText: 'You will sign in with it and your e-mail address.',
  saveAndSignIn: 'Save and sign in',
  requestNewLink: 'Ask for a new link',
  changePassword: 'Change password',
  currentPassword: 'Current password',
  newPassword: 'New password',
  newPasswordHint: 'At least 12 characters. A few words work well.',
  showPassword: 'Show or hide the text',
  passwordChanged: 'Password changed. Other devices are signed out.',
};

declare module '../i18n/translations' {
  interface Namespaces {
    shell: typeof en;
  }
}

export default defineTranslations('shell', en, {
  menu: 'Nabídka',
  skipToContent: 'Přejít k obsahu',
  groups: {
    residents: 'Obyvatelé',
    publishing: 'Zveřejňování',
    district: 'Městská část',
    administration: 'Správa',
  },
  colorSchemes: { auto: 'Vzhled podle systému', light: 'Světlý vzhled', dark: 'Tmavý vzhled' },
  signIn: 'Přihlásit se',
  signInText: 'Správa aplikace vaší městské části.',
  signOut: 'Odhlásit se',
  sessionEnded: 'Pro pokračování se přihlaste',
  sessionEndedText: 'Přihlášení vypršelo. Rozepsaný text na stránce zůstal.',
  email: 'E-mail',
  password: 'Heslo',
  forgotPassword: 'Zapomněli jste heslo?',
  forgotPasswordText: 'Pošleme vám odkaz, přes který si zvolíte nové.',
  sendLink: 'Poslat odkaz',
  linkSent: 'Pokud k této adrese patří účet, odkaz je na cestě. Platí hodinu.',
  backToSignIn: 'Zpět na přihlášení',
  setPassword: 'Zvolte si heslo',
  setPasswordText: 'Budete se jím přihlašovat spolu se svým e-mailem.',
  saveAndSignIn: 'Uložit a přihlásit se',
  requestNewLink: 'Požádat o nový odkaz',
  changePassword: 'Změnit heslo',
  currentPassword: 'Současné heslo',
  newPassword: 'Nové heslo',
  newPasswordHint: 'Alespoň 12 znaků. Dobře poslouží několik slov.',
  showPassword: 'Zobrazit nebo skrýt text',
  passwordChanged: 'Heslo je změněno. Ostatní zařízení jsme odhlásili.',
});
