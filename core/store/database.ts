export type SqlValue = string | number | null;

/** One open SQLite connection. */
export interface SqlConnection {
  /** Runs one or more statements without parameters. */
  executeScript(sql: string): Promise<void>;
  executeStatement(sql: string, params: SqlValue[]): Promise<void>;
  selectRows<Row>(sql: string, params: SqlValue[]): Promise<Row[]>;
}

export type SqlReader = Pick<SqlConnection, 'selectRows'>;

/** Serialises access to one connection, so that no read sees part of a transaction. */
export class Database implements SqlReader {
  private queueTail: Promise<unknown> = Promise.resolve();

  constructor(private readonly connection: SqlConnection) {}

  selectRows<Row>(sql: string, params: SqlValue[]): Promise<Row[]> {
    return this.enqueueTask(() => this.connection.selectRows<Row>(sql, params));
  }

  /** Runs `work` atomically. `work` must use only the connection it receives, or it deadlocks. */
  runTransaction<Result>(work: (connection: SqlConnection) => Promise<Result>): Promise<Result> {
    return this.enqueueTask(async () => {
      await this.connection.executeScript('BEGIN IMMEDIATE');
      try {
        const result = await work(this.connection);
        await this.connection.executeScript('COMMIT');
        return result;
      } catch (error) {
        // After a full disk SQLite has already rolled back, and ROLLBACK itself fails.
        await this.connection.executeScript('ROLLBACK').catch(() => undefined);
        throw error;
      }
    });
  }

  private enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.queueTail.then(task);
    this.queueTail = result.catch(() => undefined);
    return result;
  }
}

/**
 * Runs a query whose column `json` holds JSON text and returns the parsed values in row order.
 * One concatenated string crosses the native bridge several times faster than many rows.
 */
export async function selectJson<Value>(
  reader: SqlReader,
  sql: string,
  params: SqlValue[],
): Promise<Value[]> {
  const [{ joined }] = await reader.selectRows<{ joined: string | null }>(
    `SELECT group_concat(json) AS joined FROM (${sql})`,
    params,
  );
  return JSON.parse(`[${joined ?? ''}]`) as Value[];
}
