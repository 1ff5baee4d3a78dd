import type { RecordBase } from './entry';
import type { JsonObject } from './json';

export interface ChartDoc extends RecordBase<'chart'> {
  type: string;
  rootPersonId?: string;
  generations: number;
  templateId: string;
  layout: JsonObject;
  pages: number;
}
