import { defineTranslations } from '../../i18n/translations';

const en = {
  title: 'Forecast',
  updatedAt: 'Updated {{time}}',
  stale: 'The forecast is missing or more than three hours old, and the app says so.',
  now: 'Now',
  showsNow: 'Show current conditions',
  days: 'Next days',
  daysHint: 'The app shows three days. A weather feed, if you have one, replaces these values.',
  addDay: 'Add a day',
  removeDay: 'Remove day {{number}}',
  day: 'Day {{number}}',
  fields: {
    date: 'Date',
    symbol: 'Conditions',
    temp: 'Temperature, °C',
    tempMin: 'Low, °C',
    tempMax: 'High, °C',
    precipMm: 'Rain, mm',
  },
  symbols: {
    clear: 'Clear',
    partly_cloudy: 'Partly cloudy',
    cloudy: 'Cloudy',
    fog: 'Fog',
    showers: 'Showers',
    rain: 'Rain',
    thunderstorm: 'Thunderstorm',
    sleet: 'Sleet',
    snow: 'Snow',
  },
};

declare module '../../i18n/translations' {
  interface Namespaces {
    weather: typeof en;
  }
}

export default defineTranslations('weather', en, {
  title: 'Předpověď počasí',
  updatedAt: 'Aktualizováno {{time}}',
  stale: 'Předpověď chybí, nebo je starší než tři hodiny. Aplikace na to upozorňuje.',
  now: 'Teď',
  showsNow: 'Zobrazovat aktuální počasí',
  days: 'Další dny',
  daysHint: 'Aplikace ukazuje tři dny. Máte-li napojený zdroj počasí, tyto hodnoty přepíše.',
  addDay: 'Přidat den',
  removeDay: 'Odebrat {{number}}. den',
  day: '{{number}}. den',
  fields: {
    date: 'Datum',
    symbol: 'Počasí',
    temp: 'Teplota, °C',
    tempMin: 'Minimum, °C',
    tempMax: 'Maximum, °C',
    precipMm: 'Srážky, mm',
  },
  symbols: {
    clear: 'Jasno',
    partly_cloudy: 'Polojasno',
    cloudy: 'Zataženo',
    fog: 'Mlha',
    showers: 'Přeháňky',
    rain: 'Déšť',
    thunderstorm: 'Bouřky',
    sleet: 'Déšť se sněhem',
    snow: 'Sněžení',
  },
});
