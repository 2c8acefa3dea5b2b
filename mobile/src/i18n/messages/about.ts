import { defineMessages } from '../defineMessages';

export const about = defineMessages({
  en: {
    title: 'About',
    description: 'The official app of {{district}}, for its residents and visitors.',
    version: 'Version {{version}}',
    writeToOffice: 'Write to the office',
    credits:
      'Built with open-source software. Geologica typeface: SIL Open Font License. Ionicons: MIT License.',
    privacy: {
      title: 'Privacy',
      subtitle: 'What is stored, and for how long',
      sections: {
        account: {
          title: 'No account, no tracking',
          text: 'The app has no sign-in, advertising or analytics. A random identifier lets the office show you your own reports and bookings.',
        },
        phone: {
          title: 'What stays on your phone',
          text: 'Your culture diary, reminders and downloaded documents never leave your phone unless you export them.',
        },
        office: {
          title: 'What the office receives',
          text: 'What you send in a booking, fault report, shared place or suggestion, and your street and topics for notifications. Other residents see only a report’s category, location and status, and a shared place once it is approved.',
        },
        permissions: {
          title: 'Location and photos',
          text: 'Both are optional and used only when you ask. Photos are stored without their hidden location and camera details. The map comes from Apple or Google, who see which area you view.',
        },
        retention: {
          title: 'How long it is kept',
          text: 'Names and contacts are removed automatically from past appointments, closed reports and suggestions. “My data” shows after how many days.',
        },
        rights: {
          title: 'Your rights',
          text: 'The district office is responsible for your data. You can export or erase it in “My data”, ask the office to correct it, or complain to the data protection authority.',
        },
      },
    },
    accessibility: {
      title: 'Accessibility',
      subtitle: 'Screen readers and large text',
      reportBarrier: 'Report a barrier',
      reportBarrierHint: 'Tell us what you could not use',
      sections: {
        screenReader: {
          title: 'Screen readers',
          text: 'The app is designed for VoiceOver and TalkBack. Controls have names, headings are marked, and results and errors are announced.',
        },
        display: {
          title: 'Text and contrast',
          text: 'Text follows your phone’s size and grows up to 200%. The More tab has text size, high contrast and a dark theme. Colour is never the only signal.',
        },
        map: {
          title: 'Without the map',
          text: 'Every place on the map is also in a list. To report a fault, you can type an address instead of using the map or your location.',
        },
        limits: {
          title: 'Known limits',
          text: 'Scanned documents have no text to read aloud, and some pictures from other publishers have no description. Ask the office for an accessible version.',
        },
      },
    },
  },
  cs: {
    title: 'O aplikaci',
    description: 'Oficiální aplikace městské části {{district}} pro obyvatele i návštěvníky.',
    version: 'Verze {{version}}',
    writeToOffice: 'Napsat úřadu',
    credits:
      'Aplikace využívá otevřený software. Písmo Geologica: licence SIL Open Font. Ionicons: licence MIT.',
    privacy: {
      title: 'Soukromí',
      subtitle: 'Co se ukládá a na jak dlouho',
      sections: {
        account: {
          title: 'Bez účtu a bez sledování',
          text: 'Aplikace nemá přihlašování, reklamy ani analytiku. Díky náhodnému identifikátoru vám úřad může ukázat vaše hlášení a rezervace.',
        },
        phone: {
          title: 'Co zůstává v telefonu',
          text: 'Kulturní deník, připomínky a stažené dokumenty váš telefon neopustí, pokud je sami neexportujete.',
        },
        office: {
          title: 'Co dostává úřad',
          text: 'To, co odešlete v rezervaci, hlášení závady, sdíleném místě nebo námětu, a kvůli oznámením také vaši ulici a témata. Z hlášení vidí ostatní jen kategorii, polohu a stav. Sdílené místo uvidí až po schválení.',
        },
        permissions: {
          title: 'Poloha a fotky',
          text: 'Obojí je dobrovolné a použije se, jen když o to požádáte. Fotky ukládáme bez skrytých údajů o poloze a fotoaparátu. Poskytovatel mapy (Apple nebo Google) vidí, kterou oblast si prohlížíte.',
        },
        retention: {
          title: 'Jak dlouho údaje uchováváme',
          text: 'Z proběhlých rezervací, uzavřených hlášení a námětů se jména a kontakty mažou automaticky. Lhůtu najdete v části „Moje údaje“.',
        },
        rights: {
          title: 'Vaše práva',
          text: 'Správcem údajů je úřad městské části. V části „Moje údaje“ je můžete exportovat nebo vymazat. Můžete také žádat o opravu nebo si stěžovat u Úřadu pro ochranu osobních údajů.',
        },
      },
    },
    accessibility: {
      title: 'Přístupnost',
      subtitle: 'Čtečky a velké písmo',
      reportBarrier: 'Nahlásit bariéru',
      reportBarrierHint: 'Napište nám, co se vám nepodařilo použít',
      sections: {
        screenReader: {
          title: 'Čtečky obrazovky',
          text: 'Aplikace je navržená pro VoiceOver a TalkBack. Ovládací prvky mají názvy, nadpisy jsou označené a výsledky i chyby čtečka oznámí.',
        },
        display: {
          title: 'Písmo a kontrast',
          text: 'Písmo se řídí nastavením telefonu a zvětší se až na 200 %. Na kartě Více najdete velikost písma, vysoký kontrast a tmavý vzhled. Nic nesdělujeme jen barvou.',
        },
        map: {
          title: 'Bez mapy',
          text: 'Každé místo z mapy je také v seznamu. Při hlášení závady můžete místo mapy nebo polohy napsat adresu.',
        },
        limits: {
          title: 'Známá omezení',
          text: 'Naskenované dokumenty neobsahují text pro čtečku a některé obrázky od jiných vydavatelů nemají popis. O přístupnou verzi požádejte úřad.',
        },
      },
    },
  },
});
