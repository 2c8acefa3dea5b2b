// Removes the parts of Intl that Node has and Hermes lacks, so that a use fails in tests too.
const UNSUPPORTED_NAMES = [
  'DisplayNames',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
  'supportedValuesOf',
];

for (const name of UNSUPPORTED_NAMES) delete Intl[name];
