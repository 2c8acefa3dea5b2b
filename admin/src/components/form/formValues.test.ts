import i18next from 'i18next';
import { beforeAll, expect, test } from 'vitest';
import * as z from 'zod';

import commonTranslations from '../../i18n/common';
import { convertInputValues, pickSchemaFields, validateFormValues } from './formValues';

const schema = z.object({
  title: z.string().min(1).max(5),
  link: z.url().nullish(),
  days: z.array(z.object({ rain: z.number().gte(0).nullable() })).default([]),
});

beforeAll(() =>
  i18next.init({
    lng: 'en',
    defaultNS: 'common',
    resources: { en: { common: commonTranslations.en } },
  }),
);

test('a blank becomes null only where the schema allows null', () => {
  const values = convertInputValues(schema, { title: '', link: ' ', days: [{ rain: '' }] });

  expect(values).toEqual({ title: '', link: null, days: [{ rain: null }] });
});

test('a number that NumberInput reports as text is converted', () => {
  const values = convertInputValues(schema, { title: '1.50', days: [{ rain: '1.50' }] });

  expect(values).toEqual({ title: '1.50', days: [{ rain: 1.5 }] });
});

test('read-only fields of an item are left out', () => {
  expect(pickSchemaFields(schema, { id: '7', title: 'Fair' })).toEqual({ title: 'Fair' });
});

test.each([
  [{ title: 'Fair', link: '' }, {}],
  [{ title: '' }, { title: 'Fill in this field.' }],
  [{ title: 'Spring fair' }, { title: 'Enter at most 5 characters.' }],
  [{ title: 'Fair', link: 'fair' }, { link: 'This value is not valid.' }],
  [{ title: 'Fair', days: [{ rain: -1 }] }, { 'days.0.rain': 'The value must be at least 0.' }],
])('validation of %j gives %j', (values, expectedErrors) => {
  expect(validateFormValues(schema, values)).toEqual(expectedErrors);
});
