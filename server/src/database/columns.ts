import { mapKeys, snakeCase } from 'es-toolkit';

/** By convention, a field named `at`, `…At` or `…Until` is stored as `timestamptz`. */
const INSTANT_FIELD_PATTERN = /^at$|At$|Until$/;

export function quoteColumn(fieldName: string): string {
  return `"${snakeCase(fieldName)}"`;
}

function buildValueSql(fieldName: string): string {
  const column = quoteColumn(fieldName);
  if (!INSTANT_FIELD_PATTERN.test(fieldName)) return column;
  return `to_char(${column} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

/** Returns an SQL expression that serializes a row as the API object with `fieldNames`. */
export function buildJsonObjectSql(fieldNames: string[]): string {
  return `json_build_object(${fieldNames.map((name) => `'${name}', ${buildValueSql(name)}`).join(', ')})`;
}

/** Renames top-level fields to column names, as input for `jsonb_populate_record`. */
export function convertToRow(record: Record<string, unknown>): Record<string, unknown> {
  return mapKeys(record, (_value, fieldName) => snakeCase(fieldName));
}
