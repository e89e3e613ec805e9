import initSqlJs from 'sql.js';
import type { SqlDatabase, SqlValue } from '@/services/database/SqlDatabase';

/** An in-memory SQLite database, optionally loaded from the bytes of a database file. */
export async function openSqlJsDatabase(bytes?: Uint8Array): Promise<SqlDatabase> {
  const database = new (await initSqlJs()).Database(bytes);

  async function getAllAsync<Row>(sql: string, params: SqlValue[]) {
    const rows: Row[] = [];
    database.each(
      sql,
      params,
      (row) => rows.push(row as Row),
      () => {},
    );
    return rows;
  }

  return {
    execAsync: async (sql) => void database.exec(sql),
    runAsync: async (sql, params) => ({ changes: database.run(sql, params).getRowsModified() }),
    getAllAsync,
    getFirstAsync: async <Row>(sql: string, params: SqlValue[]) =>
      (await getAllAsync<Row>(sql, params))[0] ?? null,
    async withTransactionAsync(task) {
      database.exec('BEGIN');
      try {
        await task();
        database.exec('COMMIT');
      } catch (error) {
        database.exec('ROLLBACK');
        throw error;
      }
    },
  };
}
