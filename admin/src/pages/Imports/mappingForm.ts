import type { ImportOptions, ImportUploadRead } from '../../api/generated';

/** A column's name is never blank, so this cannot be mistaken for one. */
export const CONSTANT_OPTION = ' ';

export type MappingValues = {
  source: string;
  /** `column` is empty for a field that is left out. */
  fields: { name: string; column: string; constant: string }[];
  filters: { column: string; value: string }[];
};

export function toMappingValues({ fields, options }: ImportUploadRead): MappingValues {
  return {
    source: options.source,
    fields: fields.map(({ name, isRequired, choices }) => {
      const column = options.mapping?.[name] ?? '';
      const constant = options.constants?.[name];
      const needsChoice = isRequired && !column && choices.length > 0;
      const isConstant = constant !== undefined || needsChoice;
      return { name, column: isConstant ? CONSTANT_OPTION : column, constant: constant ?? '' };
    }),
    filters: Object.entries(options.filters ?? {}).map(([column, value]) => ({ column, value })),
  };
}

export function toImportOptions({ source, fields, filters }: MappingValues): ImportOptions {
  const constantFields = fields.filter(({ column }) => column === CONSTANT_OPTION);
  return {
    source,
    mapping: Object.fromEntries(fields.map(({ name, column }) => [name, column.trim()])),
    constants: Object.fromEntries(constantFields.map(({ name, constant }) => [name, constant])),
    filters: Object.fromEntries(filters.map(({ column, value }) => [column, value])),
  };
}

/** Returns the form paths that need a value. */
export function listMissingPaths(values: MappingValues, upload: ImportUploadRead): string[] {
  const fieldPaths = values.fields.flatMap(({ column, constant }, index) => {
    if (column === CONSTANT_OPTION) return constant.trim() ? [] : [`fields.${index}.constant`];
    return !column && upload.fields[index]?.isRequired ? [`fields.${index}.column`] : [];
  });
  return values.source.trim() ? fieldPaths : [...fieldPaths, 'source'];
}
