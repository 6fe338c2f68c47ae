import { SqliteAdapter, SqliteIntrospector, SqliteQueryCompiler } from 'kysely';
import type { CompiledQuery, DatabaseConnection, Dialect, Driver, QueryResult } from 'kysely';
import type { SqlConnection, SqlValue } from '../ports/sqlConnection';

/** Kysely serializes access to the connection, because `SqliteAdapter` declares a single connection. */
function createDriver(sqlConnection: SqlConnection): Driver {
  const connection: DatabaseConnection = {
    async executeQuery<Row>(query: CompiledQuery): Promise<QueryResult<Row>> {
      const result = await sqlConnection.execute(query.sql, query.parameters as SqlValue[]);
      return { rows: result.rows as Row[], numAffectedRows: BigInt(result.changeCount) };
    },
    streamQuery() {
      throw new Error('SqlConnection does not support streamQuery');
    },
  };

  async function executeStatement(statement: string): Promise<void> {
    await sqlConnection.execute(statement, []);
  }

  return {
    init: () => Promise.resolve(),
    acquireConnection: () => Promise.resolve(connection),
    releaseConnection: () => Promise.resolve(),
    beginTransaction: () => executeStatement('BEGIN IMMEDIATE'),
    commitTransaction: () => executeStatement('COMMIT'),
    rollbackTransaction: () => executeStatement('ROLLBACK'),
    destroy: () => sqlConnection.close(),
  };
}

export function createSqliteDialect(sqlConnection: SqlConnection): Dialect {
  return {
    createAdapter: () => new SqliteAdapter(),
    createDriver: () => createDriver(sqlConnection),
    createIntrospector: (database) => new SqliteIntrospector(database),
    createQueryCompiler: () => new SqliteQueryCompiler(),
  };
}
