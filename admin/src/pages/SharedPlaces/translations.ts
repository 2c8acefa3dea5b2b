import { defineTranslations } from '../../i18n/translations';

const en = {
  title: 'Shared places',
  empty: 'No place is waiting. Those that residents share appear on the map once you approve them.',
  statuses: { pending: 'Waiting', approved: 'Approved', rejected: 'Rejected' },
  photo: 'The resident’s photo',
  map: 'Position on the map',
  approximate: 'Approximate position',
  approve: 'Approve and publish',
  approved: 'The place is on the map',
  reject: 'Reject',
  withdraw: 'Take off the map',
  rejectTitle: 'Reject “{{name}}”?',
  rejectAndNotify: 'Reject and notify',
  rejected: 'The place is rejected',
  reason: 'Reason',
  reasonHint: 'The resident reads it in My places.',
};

declare module '../../i18n/translations' {
  interface Namespaces {
    sharedPlaces: typeof en;
  }
}

export default defineTranslations('sharedPlaces', en, {
  title: 'Sdílená místa',
  empty: 'Žádné místo nečeká. Místa od obyvatel se na mapě objeví, až je schválíte.',
  statuses: { pending: 'Čeká', approved: 'Schváleno', rejected: 'Zamítnuto' },
  photo: 'Fotka od obyvatele',
  map: 'Poloha na mapě',
  approximate: 'Přibližná poloha',
  approve: 'Schválit a zveřejnit',
  approved: 'Místo je na mapě',
  reject: 'Zamítnout',
  withdraw: 'Odebrat z mapy',
  rejectTitle: 'Zamítnout „{{name}}“?',
  rejectAndNotify: 'Zamítnout a oznámit',
  rejected: 'Místo je zamítnuto',
  reason: 'Důvod',
  reasonHint: 'Autor si ho přečte v Mých místech.',
});
