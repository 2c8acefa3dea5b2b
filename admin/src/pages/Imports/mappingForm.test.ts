import { expect, test } from 'vitest';

import type { ImportUploadRead } from '../../api/generated';
import { listMissingPaths, toImportOptions, toMappingValues } from './mappingForm';

function createUpload(options: Partial<ImportUploadRead['options']>): ImportUploadRead {
  return {
    id: 'upload',
    kind: 'places',
    fileName: 'places.csv',
    rowCount: 1,
    hasGeometry: true,
    isMappingRemembered: false,
    knownSources: [],
    columns: [{ name: 'Název', samples: ['Lipová'] }],
    fields: [
      { name: 'name', label: 'Name', isRequired: true, choices: [] },
      { name: 'type', label: 'Type', isRequired: true, choices: ['sport'] },
    ],
    options: { source: 'places.csv', mapping: { name: 'Název', type: '' }, ...options },
  };
}

test('options survive the conversion to form values and back', () => {
  const upload = createUpload({ constants: { type: 'sport' }, filters: { Název: 'Lipová' } });

  expect(toImportOptions(toMappingValues(upload))).toEqual(upload.options);
});

test('a required field with choices and no column asks for one value', () => {
  const upload = createUpload({});

  expect(listMissingPaths(toMappingValues(upload), upload)).toEqual(['fields.1.constant']);
});

test('a required field without a column asks for a column', () => {
  const upload = createUpload({ mapping: {}, constants: { type: 'sport' } });

  expect(listMissingPaths(toMappingValues(upload), upload)).toEqual(['fields.0.column']);
});
