import { t } from 'i18next';
import * as z from 'zod';

function unwrapSchema(schema: z.core.$ZodType): z.core.$ZodType {
  const isWrapper =
    schema instanceof z.ZodOptional ||
    schema instanceof z.ZodNullable ||
    schema instanceof z.ZodDefault;
  return isWrapper ? unwrapSchema(schema.unwrap()) : schema;
}

/** Turns an empty input into null wherever `schema` allows null, at any depth. */
export function convertBlanksToNull(schema: z.core.$ZodType, value: unknown): unknown {
  if (typeof value === 'string') {
    return value.trim() === '' && z.safeParse(schema, null).success ? null : value;
  }
  const innerSchema = unwrapSchema(schema);
  if (innerSchema instanceof z.ZodArray && Array.isArray(value)) {
    return value.map((element) => convertBlanksToNull(innerSchema.element, element));
  }
  if (innerSchema instanceof z.ZodObject && value instanceof Object) {
    const entries = Object.entries(value).map(([key, fieldValue]) => [
      key,
      convertBlanksToNull(innerSchema.shape[key] ?? z.never(), fieldValue),
    ]);
    return Object.fromEntries(entries);
  }
  return value;
}

/** Returns the fields of `item` that `schema` writes. */
export function pickSchemaFields<Schema extends z.ZodObject>(
  schema: Schema,
  item: object,
): z.output<Schema> {
  const entries = Object.entries(item).filter(([key]) => key in schema.shape);
  return Object.fromEntries(entries) as z.output<Schema>;
}

function describeIssue(issue: z.core.$ZodRawIssue): string {
  if ((issue.input ?? '') === '') return t('validation.required');
  if (issue.code === 'too_small') {
    const values = { limit: issue.minimum };
    if (issue.origin === 'string') return t('validation.minLength', values);
    return t(issue.origin === 'array' ? 'validation.minItems' : 'validation.minValue', values);
  }
  if (issue.code === 'too_big') {
    const values = { limit: issue.maximum };
    if (issue.origin === 'string') return t('validation.maxLength', values);
    return t(issue.origin === 'array' ? 'validation.maxItems' : 'validation.maxValue', values);
  }
  return t('validation.invalid');
}

/** Returns a message for each invalid field, by its dotted path. */
export function validateFormValues(schema: z.ZodType, values: unknown): Record<string, string> {
  const result = schema.safeParse(convertBlanksToNull(schema, values), { error: describeIssue });
  const issues = result.error?.issues ?? [];
  return Object.fromEntries(issues.map((issue) => [issue.path.join('.'), issue.message]));
}
