import type { DatabaseConnection, SqlValue } from './DatabaseConnection';

export const MAX_CACHED_STATEMENT_COUNT = 64;

export interface PreparedStatement {
  /** Runs the statement to completion, so that it holds no lock afterwards. */
  execute(parameters: SqlValue[]): Promise<SqlValue[][]>;
  finalize(): Promise<void>;
}

export interface StatementCache {
  query: DatabaseConnection['query'];
  /** Finalizes every cached statement. */
  clear(): Promise<void>;
}

/** Keeps the most recently used statements. Compiling a short one costs more than running it. */
export function createStatementCache(
  prepareStatement: (source: string) => Promise<PreparedStatement>,
): StatementCache {
  /** Least recently used first. A statement is absent while it runs, so it never has two callers. */
  const idleStatements = new Map<string, PreparedStatement>();

  function takeStatement(source: string): PreparedStatement | undefined {
    const statement = idleStatements.get(source);
    idleStatements.delete(source);
    return statement;
  }

  async function evictStatements(maxCount: number): Promise<void> {
    for (const source of idleStatements.keys()) {
      if (idleStatements.size <= maxCount) return;
      await takeStatement(source)?.finalize();
    }
  }

  return {
    async query(source, parameters) {
      const statement = takeStatement(source) ?? (await prepareStatement(source));
      const rows = await statement.execute(parameters).catch(async (error: unknown) => {
        // After a failed statement this rejects too, which would hide the SQL error.
        await statement.finalize().catch(() => undefined);
        throw error;
      });
      if (idleStatements.has(source)) await statement.finalize();
      else idleStatements.set(source, statement);
      await evictStatements(MAX_CACHED_STATEMENT_COUNT);
      return rows;
    },
    clear: () => evictStatements(0),
  };
}
