import { getTableColumns, sql, type SQL, type Table } from 'drizzle-orm';

export interface JsonRow<Row> {
  /** The table's columns, for the select list of a subquery that is turned into JSON. */
  columns: SQL;
  /** Gives the parsed row its dates back. */
  revive<Parsed extends Row>(row: Parsed): Parsed;
}

/** Reads a table's rows as JSON, which nests, and costs the driver far less than many columns. */
export function jsonRow<Source extends Table>(table: Source): JsonRow<Source['$inferSelect']> {
  const all = Object.entries(getTableColumns(table));
  const dates = all.filter(([, column]) => column.dataType === 'date').map(([name]) => name);
  const columns = all.map(([name, { columnType }]) => {
    const column = sql.identifier(name);
    // JSON would make an amount a float, so it travels as text.
    return columnType === 'PgNumeric' ? sql`${column}::text` : column;
  });
  return {
    columns: sql.join(columns, sql`, `),
    revive(row) {
      const fields: Record<string, unknown> = row;
      for (const name of dates) fields[name] &&= new Date(fields[name] as string);
      return row;
    },
  };
}
