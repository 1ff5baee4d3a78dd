import type { Exclusions } from './exclusions';
import type { NameBlanker } from './name-blanker';

/** What the filters of one export share. They modify the records that they receive. */
export interface FilterContext {
  exclusions: Exclusions;
  blanker: NameBlanker;
  /** The name of a masked person. */
  livingName: string;
  includeDna: boolean;
  includeHidden: boolean;
  includeUnread: boolean;
}
