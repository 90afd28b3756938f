import {
  sql,
  type Column,
  type InferColumnsDataTypes,
  type SQL,
} from 'drizzle-orm';

function convertToJson(column: Column): SQL {
  switch (column.dataType) {
    case 'json':
      return sql`json(${column})`;
    case 'boolean':
      return sql`json(iif(${column}, 'true', 'false'))`;
    default:
      return sql`${column}`;
  }
}

/**
 * Selects `columns` as one JSON object, for queries of thousands of rows: without a JIT, the
 * native `JSON.parse` is many times faster than Drizzle's mapping of each column.
 * SQLite may round a number to 15 digits, so the result is for display and not for editing.
 */
export function selectAsJson<Columns extends Record<string, Column>>(
  columns: Columns,
): SQL<InferColumnsDataTypes<Columns>> {
  const members = Object.entries(columns).map(
    ([name, column]) => sql`${sql.raw(`'${name}'`)}, ${convertToJson(column)}`,
  );
  return sql`json_object(${sql.join(members, sql`, `)})`.mapWith(JSON.parse);
}
