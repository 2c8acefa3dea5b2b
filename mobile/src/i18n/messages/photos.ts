import { defineMessages } from '../defineMessages';

export const photos = defineMessages({
  en: {
    label_one: 'Photo (optional)',
    label_other: 'Photos (optional)',
    take: 'Take photo',
    gallery: 'Gallery',
    choose: 'Choose from the gallery',
    photo: 'Photo {{number}}',
    remove: 'Remove photo {{number}}',
    preparing: 'Preparing the photo',
    added: 'Photo added',
    removed: 'Photo removed',
    failed: 'The photo could not be added. Please try again.',
    cameraDenied: 'The camera is turned off for Tilia. You can still choose from the gallery.',
  },
  cs: {
    label_one: 'Fotka (nepovinná)',
    label_few: 'Fotky (nepovinné)',
    label_other: 'Fotky (nepovinné)',
    take: 'Vyfotit',
    gallery: 'Galerie',
    choose: 'Vybrat z galerie',
    photo: 'Fotka {{number}}',
    remove: 'Odebrat fotku {{number}}',
    preparing: 'Připravujeme fotku',
    added: 'Fotka přidána',
    removed: 'Fotka odebrána',
    failed: 'Fotku se nepodařilo přidat. Zkuste to prosím znovu.',
    cameraDenied: 'Tilia nemá přístup k fotoaparátu. Fotku můžete vybrat z galerie.',
  },
});
