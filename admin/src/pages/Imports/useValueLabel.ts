import { useTranslation } from 'react-i18next';

/** Returns a function that translates an enum value of the API, and leaves other text as it is. */
export function useValueLabel(): (value: string) => string {
  const { t } = useTranslation('imports');
  const labels = new Map<string, string>(Object.entries(t('values', { returnObjects: true })));
  return (value) => labels.get(value) ?? value;
}
