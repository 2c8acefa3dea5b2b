import { defineTranslations } from '../../i18n/translations';

const en = {
  department: 'Department',
  noDepartment: 'No department',
  moveUp: 'Move up: {{name}}',
  moveDown: 'Move down: {{name}}',
  remove: 'Remove: {{name}}',
};

declare module '../../i18n/translations' {
  interface Namespaces {
    fields: typeof en;
  }
}

export default defineTranslations('fields', en, {
  department: 'Odbor',
  noDepartment: 'Bez odboru',
  moveUp: 'Posunout výš: {{name}}',
  moveDown: 'Posunout níž: {{name}}',
  remove: 'Odebrat: {{name}}',
});
