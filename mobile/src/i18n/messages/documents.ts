import { defineMessages } from '../defineMessages';

export const documents = defineMessages({
  en: {
    pageCount_one: '{{count}} page',
    pageCount_other: '{{count}} pages',
    pageOf: 'Page {{pageNumber}} of {{pageCount}}',
    downloading: 'Downloading',
    progress: '{{percent}}% of {{size}}',
    cancelDownload: 'Cancel download',
    shareFailed: 'The file could not be shared.',
    readAsText: 'Read as text',
    textTitle: 'Text version',
    pageWithoutText: 'This page is a picture and has no text.',
    scanTitle: 'This document is a scan',
    scanMessage:
      'It holds only pictures of pages, so there is no text to read. The office can tell you what it says.',
    failures: {
      offline: {
        title: 'You are offline',
        message: 'This document is not on your phone yet. Connect to the internet to download it.',
      },
      interrupted: {
        title: 'The download did not finish',
        message: 'The download stopped. Check your connection and free storage, then try again.',
      },
      unreadable: {
        title: 'This PDF could not be shown',
        message: 'Try again, read it as text, or share it to another app.',
      },
    },
  },
  cs: {
    pageCount_one: '{{count}} strana',
    pageCount_few: '{{count}} strany',
    pageCount_other: '{{count}} stran',
    pageOf: 'Strana {{pageNumber}} {{pageCount, czechOf}}',
    downloading: 'Stahování',
    progress: '{{percent}} % {{size, czechOf}}',
    cancelDownload: 'Zrušit stahování',
    shareFailed: 'Soubor se nepodařilo sdílet.',
    readAsText: 'Číst jako text',
    textTitle: 'Textová verze',
    pageWithoutText: 'Tato strana je obrázek a neobsahuje text.',
    scanTitle: 'Tento dokument je sken',
    scanMessage:
      'Obsahuje jen obrázky stran, a proto v něm není text ke čtení. S obsahem vás seznámí úřad.',
    failures: {
      offline: {
        title: 'Jste offline',
        message: 'Tento dokument zatím v telefonu nemáte. Stáhnete si ho, až budete online.',
      },
      interrupted: {
        title: 'Stahování se nedokončilo',
        message: 'Stahování se přerušilo. Zkontrolujte připojení a volné místo a zkuste to znovu.',
      },
      unreadable: {
        title: 'PDF se nepodařilo zobrazit',
        message: 'Zkuste to znovu, přečtěte si ho jako text nebo ho sdílejte do jiné aplikace.',
      },
    },
  },
});
