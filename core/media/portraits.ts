import type { Person } from '../model/person';
import type { TreeReader } from '../store/tree-reader';
import { isPicture, type StoredMedia } from './pictures';

type PortraitOwner = Pick<Person, 'id' | 'portraitMediaId' | 'media'>;

/** Lists the media that can be the person's portrait, the chosen one first. */
export function getPortraitCandidateIds({ portraitMediaId, media = [] }: PortraitOwner): string[] {
  const linkedIds = media.map(({ mediaId }) => mediaId);
  return portraitMediaId ? [portraitMediaId, ...linkedIds] : linkedIds;
}

/** Returns each person's chosen portrait, or else their first photo, by person id. */
export async function getPortraits(
  reader: TreeReader,
  persons: Iterable<PortraitOwner>,
): Promise<Map<string, StoredMedia>> {
  const owners = Array.from(persons);
  const mediaById = await reader.getRecords('media', owners.flatMap(getPortraitCandidateIds));
  const portraits = new Map<string, StoredMedia>();
  for (const person of owners) {
    const portrait = getPortraitCandidateIds(person)
      .flatMap((mediaId) => mediaById.get(mediaId) ?? [])
      .filter(isPicture)
      .find(({ id, mediaKind }) => id === person.portraitMediaId || mediaKind === 'photo');
    if (portrait) portraits.set(person.id, portrait);
  }
  return portraits;
}
