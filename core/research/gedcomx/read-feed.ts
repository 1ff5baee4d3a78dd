import sortBy from 'lodash/sortBy';
import { MAX_SEARCH_OFFSET } from '../../protocol/research';
import type { MatchPage, RecordHint } from '../remote-records';
import type { FeedEntry, GedcomxFeed } from './document';
import { readWebUrl } from './read-person';
import { readMatch } from './read-relatives';
import { getTypeName } from './vocabulary';

function rankEntries({ entries }: GedcomxFeed): FeedEntry[] {
  return sortBy(entries, ({ score = 0 }) => -score);
}

/** `offset` is the one that the page was requested with. */
export function readMatchPage(feed: GedcomxFeed, offset: number): MatchPage {
  const entries = rankEntries(feed);
  const nextOffset = offset + entries.length;
  const hasNextPage = feed.links?.next && entries.length > 0 && nextOffset <= MAX_SEARCH_OFFSET;
  return {
    matches: entries.flatMap(({ id = '', content }) => readMatch(content?.gedcomx ?? {}, id) ?? []),
    totalCount: feed.results ?? nextOffset,
    nextOffset: hasNextPage ? nextOffset : undefined,
  };
}

/** Returns the hints that nobody has rejected, best first. */
export function readHints(feed: GedcomxFeed): RecordHint[] {
  return rankEntries(feed).flatMap(({ id, title, confidence, matchInfo }) => {
    const url = readWebUrl(id);
    const isRejected = getTypeName(matchInfo?.[0]?.status) === 'Rejected';
    return url && !isRejected ? [{ title: title || url, url, confidence }] : [];
  });
}
