export type SqlValue = string | number | null;

/** One open SQLite connection. */
export interface SqlConnection {
  /** Runs one or more statements without parameters. */
  executeScript(sql: string): Promise<void>;
  executeStatement(sql: string, params: SqlValue[]): Promise<void>;
  selectRows<Row>(sql: string, params: SqlValue[]): Promise<Row[]>;
}

export type SqlReader = Pick<SqlConnection, 'selectRows'>;

/**
 * Must run before the journal mode is set. Records fill large pages better, and a browser pays for
 * each read and write whatever its size.
 */
export const PAGE_SIZE_PRAGMA = 'PRAGMA page_size = 16384';

/** FULL makes a committed edit survive a power loss. The limit shrinks the log again after an import. */
export const WAL_PRAGMAS =
  'PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL; PRAGMA journal_size_limit = 33554432';

type Work<Result> = (connection: SqlConnection) => Promise<Result>;

/** Identifies writes that may share a transaction. */
export interface WriteBatch {
  /** Set once writes of the batch have been rolled back. Every later use of the batch throws it. */
  error?: unknown;
}

/** Serialises access to one connection, so that no read sees part of a write. */
export class Database implements SqlReader {
  private queueTail: Promise<unknown> = Promise.resolve();
  /** The batch whose transaction is open. */
  private openBatch?: WriteBatch;

  constructor(private readonly connection: SqlConnection) {}

  selectRows<Row>(sql: string, params: SqlValue[]): Promise<Row[]> {
    const runQuery: Work<Row[]> = (connection) => connection.selectRows<Row>(sql, params);
    // A failed read can make SQLite roll back the open transaction, which its batch must learn of.
    return this.enqueueTask(() =>
      this.openBatch ? this.runOrRollBack(this.openBatch, runQuery) : runQuery(this.connection),
    );
  }

  /** Runs `work` atomically. `work` must use only the connection it receives, or it deadlocks. */
  runTransaction<Result>(work: Work<Result>): Promise<Result> {
    return this.enqueueTask(async () => {
      const result = await this.runWork({}, work);
      await this.commitOpenBatch();
      return result;
    });
  }

  /**
   * Runs `work` and leaves the commit to `commitBatch` or to the next write outside `batch`, so that
   * index pages reach the disk once for many steps. Reads see the writes before they are durable.
   */
  runInBatch<Result>(batch: WriteBatch, work: Work<Result>): Promise<Result> {
    return this.enqueueTask(() => this.runWork(batch, work));
  }

  /** Makes every write of `batch` durable, or throws. The batch can be used further. */
  commitBatch(batch: WriteBatch): Promise<void> {
    return this.enqueueTask(async () => {
      if (batch.error) throw batch.error;
      if (batch === this.openBatch) await this.commitOpenBatch();
    });
  }

  private async runWork<Result>(batch: WriteBatch, work: Work<Result>): Promise<Result> {
    if (batch.error) throw batch.error;
    if (batch !== this.openBatch) {
      // A failure here belongs to the other batch, which reports it through its `error`.
      await this.commitOpenBatch().catch(() => undefined);
      await this.connection.executeScript('BEGIN IMMEDIATE');
      this.openBatch = batch;
    }
    return this.runOrRollBack(batch, work);
  }

  private async commitOpenBatch(): Promise<void> {
    if (!this.openBatch) return;
    await this.runOrRollBack(this.openBatch, (connection) => connection.executeScript('COMMIT'));
    this.openBatch = undefined;
  }

  private async runOrRollBack<Result>(batch: WriteBatch, work: Work<Result>): Promise<Result> {
    try {
      return await work(this.connection);
    } catch (error) {
      batch.error = error;
      this.openBatch = undefined;
      // After a full disk SQLite has already rolled back, and ROLLBACK itself fails.
      await this.connection.executeScript('ROLLBACK').catch(() => undefined);
      throw error;
    }
  }

  private enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.queueTail.then(task);
    this.queueTail = result.catch(() => undefined);
    return result;
  }
}

/**
 * Runs a query whose column `json` holds JSON text and returns the parsed values in row order.
 * One concatenated string crosses the native bridge several times faster than many short rows.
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

/**
 * Does what `selectJson` does, for whole records. They stay separate strings, because one non-ASCII
 * character takes a whole string off the fast paths for decoding and parsing.
 */
export async function selectLargeJson<Value>(
  reader: SqlReader,
  sql: string,
  params: SqlValue[],
): Promise<Value[]> {
  const rows = await reader.selectRows<{ json: string }>(sql, params);
  return rows.map(({ json }) => JSON.parse(json) as Value);
}
