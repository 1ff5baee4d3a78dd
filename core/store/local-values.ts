import { selectJson, type Database, type SqlConnection } from './database';

/** A tree's device-only values, such as drafts and the import receipt. They are deleted with the tree. */
export class LocalValues {
  constructor(
    private readonly database: Database,
    private readonly treeKey: number,
  ) {}

  async getValue<Value>(name: string): Promise<Value | undefined> {
    const [value] = await selectJson<Value>(
      this.database,
      'SELECT value AS json FROM tree_values WHERE tree_key = ? AND name = ?',
      [this.treeKey, name],
    );
    return value;
  }

  /** Stores `value` as JSON. Undefined removes it. */
  setValue(name: string, value: unknown): Promise<void> {
    return this.database.runTransaction((connection) => this.writeValue(connection, name, value));
  }

  /** Does what `setValue` does, inside the caller's transaction. */
  writeValue(connection: SqlConnection, name: string, value: unknown): Promise<void> {
    if (value === undefined) {
      return connection.executeStatement(
        'DELETE FROM tree_values WHERE tree_key = ? AND name = ?',
        [this.treeKey, name],
      );
    }
    return connection.executeStatement(
      'INSERT OR REPLACE INTO tree_values (tree_key, name, value) VALUES (?, ?, ?)',
      [this.treeKey, name, JSON.stringify(value)],
    );
  }
}
