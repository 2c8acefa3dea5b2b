import { t } from 'i18next';
import * as z from 'zod';

function unwrapSchema(schema: z.core.$ZodType): z.core.$ZodType {
  const isWrapper =
    schema instanceof z.ZodOptional ||
    schema instanceof z.ZodNullable ||
    schema instanceof z.ZodDefault;
  return isWrapper ? unwrapSchema(schema.unwrap()) : schema;
}

/** Converts what inputs report to `schema`'s types, at any depth: a blank to null, if allowed. */
export function convertInputValues(schema: z.core.$ZodType, value: unknown): unknown {
  const innerSchema = unwrapSchema(schema);
  if (typeof value === 'string') {
    if (value.trim() === '') return z.safeParse(schema, null).success ? null : '';
    // Mantine's NumberInput reports a number with trailing zeros ("1.50") as a string.
    return innerSchema instanceof z.ZodNumber ? Number(value) : value;
  }
  if (innerSchema instanceof z.ZodArray && Array.isArray(value)) {
    return value.map((element) => convertInputValues(innerSchema.element, element));
  }
  if (innerSchema instanceof z.ZodObject && value instanceof Object) {
    const entries = Object.entries(value).map(([key, fieldValue]) => [
      key,
      convertInputValues(innerSchema.shape[key] ?? z.never(), fieldValue),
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
  const result = schema.safeParse(convertInputValues(schema, values), { error: describeIssue });
  const issues = result.error?.issues ?? [];
  return Object.fromEntries(issues.map((issue) => [issue.path.join('.'), issue.message]));
}
