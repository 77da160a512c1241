import { RECORD_DEFINITIONS } from '@hoopfed/core';
import { mapValues, snakeCase } from 'es-toolkit';

import { buildJsonObjectSql, quoteColumn } from '../database/columns';

/** SQL fragments per record kind. The table and its columns are the snake_case names of the kind and its fields. */
export const RECORD_TABLES = mapValues(RECORD_DEFINITIONS, ({ schema, dateField }, kind) => {
  const fieldNames = Object.keys(schema.shape);
  const columns = fieldNames.map(quoteColumn);
  return {
    tableName: snakeCase(kind),
    dateColumn: quoteColumn(dateField),
    columnList: columns.join(', '),
    assignmentList: columns.map((column) => `${column} = EXCLUDED.${column}`).join(', '),
    jsonSql: buildJsonObjectSql(fieldNames),
  };
});
