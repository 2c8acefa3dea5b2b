import { expect, test } from 'vitest';

import { mergeEdits } from './mergeEdits';

const base = { title: 'Fair', body: 'On Saturday', link: null as string | null, tags: ['a'] };

test('edits of different fields are combined without a conflict', () => {
  const merge = mergeEdits(base, { ...base, title: 'Spring fair' }, { ...base, tags: ['b'] });

  expect(merge).toEqual({ values: { ...base, title: 'Spring fair', tags: ['b'] }, conflicts: [] });
});

test('different edits of one field keep the own value and report the saved one', () => {
  const merge = mergeEdits(base, { ...base, body: 'On Sunday' }, { ...base, body: 'On Friday' });

  expect(merge).toEqual({
    values: { ...base, body: 'On Sunday' },
    conflicts: [{ field: 'body', ownValue: 'On Sunday', savedValue: 'On Friday' }],
  });
});

test('the same edit on both sides is not a conflict', () => {
  const merge = mergeEdits(base, { ...base, tags: ['b'] }, { ...base, tags: ['b'] });

  expect(merge.conflicts).toEqual([]);
});

test('an emptied input does not override a value saved over null', () => {
  const merge = mergeEdits(base, { ...base, link: '' }, { ...base, link: 'https://fair.example' });

  expect(merge.values.link).toBe('https://fair.example');
});
