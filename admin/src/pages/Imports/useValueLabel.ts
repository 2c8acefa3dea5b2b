import { useTranslation } from 'react-i18next';

/** Returns a function that translates an enum value of the API, and leaves other text as it is. */
export function useValueLabel(): (value: string) => string {
  const { t } = useTranslation(['places', 'events', 'news', 'weather']);
  const labels = new Map<string, string>(
    Object.entries({
      ...t('places:types', { returnObjects: true }),
      ...t('places:wasteTypes', { returnObjects: true }),
      ...t('events:categories', { returnObjects: true }),
      ...t('news:sources', { returnObjects: true }),
      ...t('weather:symbols', { returnObjects: true }),
    }),
  );
  return (value) => labels.get(value) ?? value;
}
