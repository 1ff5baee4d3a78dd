import isEqual from 'lodash/isEqual';

/**
 * Keeps the last result of each costly step, so that restyling a chart does not read the tree again.
 * Its owner replaces it when the tree changes.
 */
export class ChartCache {
  private readonly entries = new Map<string, { inputs: unknown[]; value: unknown }>();

  /** Returns the value stored under `name`, calling `loadValue` first unless `inputs` are unchanged. */
  async getValue<Value>(
    name: string,
    inputs: unknown[],
    loadValue: () => Promise<Value>,
  ): Promise<Value> {
    const entry = this.entries.get(name);
    if (entry && isEqual(entry.inputs, inputs)) return entry.value as Value;
    const value = await loadValue();
    this.entries.set(name, { inputs, value });
    return value;
  }
}
