import lowerFirst from 'lodash/lowerFirst';
import uniq from 'lodash/uniq';
import { contractWords } from '../../i18n/contractions';
import type { Language } from '../../i18n/languages';
import { splitPlaceName } from '../../places/place-names';
import { foldText } from '../../text/fold';
import type { Span } from '../document';
import { PLACE_GRAMMARS } from './place-grammar';
import { findRegionPreposition, getPlaceKind } from './place-kind';
import type { SentenceWriter } from './sentence-writer';

export interface PlaceWords {
  /** With its preposition: "in York". */
  place: Span;
  placeName: Span;
}

function selectPreposition(fullName: string, language: Language): string | undefined {
  const [firstPart = ''] = splitPlaceName(fullName);
  const kind = getPlaceKind(fullName);
  const listedPreposition = kind === 'region' && findRegionPreposition(firstPart, language);
  if (listedPreposition) return listedPreposition;
  const foldedName = foldText(firstPart);
  return PLACE_GRAMMARS[language][kind].find(([pattern]) => pattern.test(foldedName))?.[1];
}

/** Puts the preposition of `fullName` in front of `shownName`, unless the name starts with its own. */
function addPreposition(shownName: string, fullName: string, language: Language): string {
  const preposition = selectPreposition(fullName, language);
  if (!preposition) return lowerFirst(shownName);
  const prefix = preposition.endsWith('’') ? preposition : `${preposition} `;
  let phrase = contractWords(prefix, shownName, language) + shownName;
  for (const [pattern, replacement] of PLACE_GRAMMARS[language].inflections ?? [])
    phrase = phrase.replace(pattern, replacement);
  return phrase;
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
    return { phrase: addPreposition(name, fullName, writer.locale.language), name };
  }
}
