import type { TreeGraph } from '../../graph/tree-graph';
import type { Locale } from '../../i18n/locale';
import type { Place } from '../../model/place';
import type { Source } from '../../model/source';
import type { ExportableTree } from '../../privacy/exportable-tree';
import type { SiteSection } from '../site-format';
import type { SiteIds } from './site-ids';
import type { SitePictures } from './site-pictures';

export interface BuildContext {
  tree: ExportableTree;
  graph: TreeGraph;
  locale: Locale;
  sections: ReadonlySet<SiteSection>;
  ids: SiteIds;
  pictures: SitePictures;
  /** The places and sources that the persons read so far refer to, by record id. */
  places: Map<string, Place>;
  sources: Map<string, Source>;
}

/** Returns undefined for an empty array, so that JSON omits the field. */
export function omitEmpty<Item>(items: Item[]): Item[] | undefined {
  return items.length > 0 ? items : undefined;
}
