import initSqlJs from 'sql.js';

/**
 * An in-memory SQLite database behind the `DatabaseConnection` interface. The data outlives its
 * connections, so opening it again simulates a restart. `fileBytes` is an existing database file.
 */
export function createTestSqlite(fileBytes?: Uint8Array) {
  const databasePromise = initSqlJs().then((sqlJs) => new sqlJs.Database(fileBytes));

  async function executeStatement(sql, execute) {
    const database = await databasePromise;
    sqlite.statements.push(sql);
    await sqlite.beforeStatement(sql);
    return execute(database);
  }

  const connection = {
    execAsync: (sql) => executeStatement(sql, (database) => void database.exec(sql)),
    runAsync: (sql, parameters) =>
      executeStatement(sql, (database) => ({
        changes: database.run(sql, parameters).getRowsModified(),
      })),
    getAllAsync: (sql, parameters = []) =>
      executeStatement(sql, (database) => {
        const statement = database.prepare(sql, parameters);
        const rows = [];
        while (statement.step()) rows.push(statement.getAsObject());
        statement.free();
        return rows;
      }),
    closeAsync: async () => undefined,
  };

  const sqlite = {
    /** The SQL of every statement so far. */
    statements: [] as string[],
    /** Replace it with a function that throws or waits, to inject a fault or a delay. */
    beforeStatement: (_sql: string): unknown => undefined,
    openConnection: async () => connection,
    selectRows: connection.getAllAsync,
    waitUntilLoaded: async () => void (await databasePromise),
    exportFile: async () => (await databasePromise).export(),

    /** Makes every statement that matches `pattern` fail, until the returned function is called. */
    failStatements(pattern: RegExp, message = 'database or disk is full') {
      sqlite.beforeStatement = (sql) => {
        if (pattern.test(sql)) throw new Error(message);
      };
      return stopFailing;
    },

    /** Makes the statement at `index`, counted from this call, fail. */
    failStatementAt(index: number | null) {
      let statementIndex = 0;
      sqlite.beforeStatement = () => {
        if (statementIndex++ === index) throw new Error('disk I/O error');
      };
      return stopFailing;
    },
  };

  function stopFailing() {
    sqlite.beforeStatement = () => undefined;
  }

  return sqlite;
}
