import upperFirst from 'lodash/upperFirst';
import type { Person } from '../../model/person';
import {
  createParagraph,
  createNoteParagraphs,
  type Inline,
  type Paragraph,
  type RichText,
} from '../document';
import { makeBold } from '../rich-text';
import { narrateLife, narrateProbate } from './life-sentences';
import type { Narrator } from './narrator';
import { narrateUnion, type UnionOptions } from './union-sentences';
import { narrateDeath, narrateOrigin, narrateOtherNames } from './vital-sentences';

/** A union continues a paragraph that has fewer characters than this. */
const MIN_PARAGRAPH_LENGTH = 240;

export const BIOGRAPHY_PARTS = ['otherNames', 'events', 'unions', 'death', 'notes'];

/** Returns the person's name as it opens an entry: in bold, and capitalised when it is a description. */
export function getOpeningName(narrator: Narrator, personId: string): Inline[] {
  const name = narrator.getFullName(personId);
  return makeBold(typeof name === 'string' ? { text: upperFirst(name), personId } : name);
}

function narrateOwnPart(narrator: Narrator, person: Person, part: string): void {
  if (part === 'otherNames') narrateOtherNames(narrator, person);
  if (part === 'events') narrateLife(narrator, person);
  if (part === 'death') {
    narrateDeath(narrator, person);
    narrateProbate(narrator, person);
  }
}

/** Writes a person's life. The result has at least one paragraph. */
export function writeBiography(
  narrator: Narrator,
  person: Person,
  options: UnionOptions,
  portraitFileKey?: string,
): Paragraph[] {
  const paragraphs: Paragraph[] = [];
  const endParagraph = (): void => {
    const text = narrator.takeParagraph();
    if (text.length > 0) paragraphs.push(createParagraph(text));
  };

  narrator.places.resetMentions();
  narrator.introducePerson(person, getOpeningName(narrator, person.id));
  narrateOrigin(narrator, person);
  for (const part of narrator.context.parts) {
    if (part === 'unions') {
      for (const family of narrator.graph.getPartnerFamilies(person.id)) {
        if (narrator.getParagraphLength() > MIN_PARAGRAPH_LENGTH) endParagraph();
        narrateUnion(narrator, person, family, options);
      }
    } else if (part === 'notes' && person.notes) {
      endParagraph();
      paragraphs.push(...createNoteParagraphs(person.notes));
    } else {
      narrateOwnPart(narrator, person, part);
    }
  }
  endParagraph();
  paragraphs[0].portraitFileKey = portraitFileKey;
  return paragraphs;
}

/** Writes the whole life of a child who has no entry of their own, as one paragraph without the parents. */
export function writeChildSketch(
  narrator: Narrator,
  child: Person,
  fullName: RichText,
  options: UnionOptions,
): Inline[] {
  narrator.introducePerson(child, fullName);
  narrateOrigin(narrator, child, { omitsParents: true });
  for (const part of narrator.context.parts) {
    if (part === 'unions') {
      for (const family of narrator.graph.getPartnerFamilies(child.id))
        narrateUnion(narrator, child, family, options);
    } else if (part === 'notes') {
      for (const { text } of child.notes ?? [])
        if (text.trim()) narrator.addSentence(text.trim().replace(/\s+/g, ' '));
    } else {
      narrateOwnPart(narrator, child, part);
    }
  }
  return narrator.takeParagraph();
}
