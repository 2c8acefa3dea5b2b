import { useTranslation } from 'react-i18next';

/** Returns a function that lists a model's attributes by their labels, each label once. */
export function useFieldList(): (attributeNames: string[]) => string {
  const { t } = useTranslation('auditFields');

  return (attributeNames) => {
    const labels = attributeNames.map((name) => t(name, { defaultValue: t('other') }));
    return [...new Set(labels)].join(', ');
  };
}
