export type FieldConflict = { field: string; ownValue: unknown; savedValue: unknown };

type Values = Record<string, unknown>;

/** An empty input and a stored null are the same value. */
function isSameValue(first: unknown, second: unknown): boolean {
  return JSON.stringify(first ?? '') === JSON.stringify(second ?? '');
}

/**
 * A three-way merge by field. Where both sides changed a field differently, `own` stays in the
 * result and the saved value is returned as a conflict, so neither text is lost.
 */
export function mergeEdits<Fields extends Values>(
  base: Fields,
  own: Fields,
  saved: Fields,
): { values: Fields; conflicts: FieldConflict[] } {
  const values: Values = { ...own };
  const conflicts: FieldConflict[] = [];
  for (const [field, savedValue] of Object.entries(saved)) {
    const ownValue = own[field];
    if (isSameValue(ownValue, base[field])) {
      values[field] = savedValue;
    } else if (!isSameValue(savedValue, base[field]) && !isSameValue(savedValue, ownValue)) {
      conflicts.push({ field, ownValue, savedValue });
    }
  }
  return { values: values as Fields, conflicts };
}
