import lowerFirst from 'lodash/lowerFirst';
import uniq from 'lodash/uniq';
import { splitPlaceName } from '../../places/place-names';
import { foldText } from '../../text/fold';
import type { Span } from '../document';
import { PLACE_INFLECTIONS } from './grammar';
import { getPlaceKind } from './place-kind';
import type { SentenceWriter } from './sentence-writer';

export interface PlaceWords {
  /** With its preposition: "in York". */
  place: Span;
  placeName: Span;
}

/** Names a place in full at its first mention, and by its smallest part after that. */
export class PlaceWriter {
  private readonly fullNamesByShortName = new Map<string, string>();
  private readonly wordsByName = new Map<string, { phrase: string; name: string }>();

  constructor(private readonly writer: SentenceWriter) {}

  /** Makes the next mention of every place a first mention. */
  resetMentions(): void {
    this.fullNamesByShortName.clear();
  }

  mentionPlace({ text: fullName, placeId }: Span): PlaceWords {
    const [shortName] = fullName.split(', ', 1);
    const shownName = this.fullNamesByShortName.get(shortName) === fullName ? shortName : fullName;
    this.fullNamesByShortName.set(shortName, fullName);

    const cacheKey = `${shownName}\n${fullName}`;
    const words = this.wordsByName.get(cacheKey) ?? this.writeWords(shownName, fullName);
    this.wordsByName.set(cacheKey, words);
    return { place: { text: words.phrase, placeId }, placeName: { text: words.name, placeId } };
  }

  private writeWords(shownName: string, fullName: string): { phrase: string; name: string } {
    const { writer } = this;
    const [town = '', ...regions] = uniq(splitPlaceName(shownName));
    const name = writer.fillPlainTemplate('placeName', { town, regions: regions.join(', ') });
    const { placePrepositions, regionPrepositions, countryPrepositions } = writer.grammar;
    const prepositions = {
      town: placePrepositions,
      region: regionPrepositions,
      country: countryPrepositions,
    }[getPlaceKind(fullName)];
    const foldedName = foldText(town);
    const preposition = prepositions.find(([pattern]) => pattern.test(foldedName))?.[1];

    let phrase = preposition
      ? writer.contractWords(`${preposition} `, name) + name
      : lowerFirst(name);
    for (const [pattern, replacement] of PLACE_INFLECTIONS[writer.locale.language] ?? [])
      phrase = phrase.replace(pattern, replacement);
    return { phrase, name };
  }
}
