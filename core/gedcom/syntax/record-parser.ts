import { UserError } from '../../i18n/user-error';
import { MAX_LEVEL, MAX_LINE_LENGTH } from '../limits';
import { composeAnselMarks, REPLACEMENT_CHARACTER } from './character-tables';
import { createNode, type GedcomNode } from './gedcom-node';
import { parseLineHead } from './line-head';

export interface Dialect {
  isAnsel: boolean;
  isVersion7: boolean;
}

interface SyntaxProblem {
  kind: 'invalidCharacter' | 'malformedLine' | 'skippedLevel';
  line: number;
  text: string;
}

export interface ParsedRecord {
  /** Absent for text in front of the first record. */
  record?: GedcomNode;
  problems: SyntaxProblem[];
  nextLine: number;
}

const LINE_END = /\r\n|\n\r|\r|\n/;
const POINTER = /^\s*@([^@#\s][^@\n]*)@\s*$/;
/** DOS programs end a file with the character 0x1A. */
const BLANK_LINE = /^[\s\0\x1a]*$/;

/** Runs once CONC lines are joined, because one can split an escape or an accented letter. */
function decodeValue(node: GedcomNode, { isAnsel, isVersion7 }: Dialect): void {
  if (isAnsel) node.value = composeAnselMarks(node.value);
  if (!node.value.includes('@')) return;
  node.pointer = POINTER.exec(node.value)?.[1];
  if (node.pointer !== undefined) node.value = '';
  else node.value = node.value.replace(isVersion7 ? /^@@/gm : /@@/g, '@');
}

/** Stray text is usually the rest of a note in which a program left a line break. */
function attachTextWithoutLevel(previousNode: GedcomNode, text: string, line: number): void {
  const holdsText = previousNode.tag === 'NOTE' || previousNode.tag === 'TEXT';
  if (holdsText && !previousNode.value.startsWith('@')) previousNode.value += `\n${text}`;
  else previousNode.children.push(createNode('_TEXT', text, line));
}

/** Parses the text of one level-0 record that starts at line number `firstLine`. */
export function parseRecord(text: string, firstLine: number, dialect: Dialect): ParsedRecord {
  const lines = text.includes('\r') ? text.split(LINE_END) : text.split('\n');
  const problems: SyntaxProblem[] = [];
  const nodes: GedcomNode[] = [];
  const openNodes: GedcomNode[] = [];
  const openLevels: number[] = [];
  const hasInvalidCharacter = text.includes(REPLACEMENT_CHARACTER);
  let depth = 0;

  for (let index = 0; index < lines.length; index++) {
    const lineText = lines[index];
    const line = firstLine + index;
    if (lineText.length > MAX_LINE_LENGTH)
      throw new UserError('gedcom:lineTooLong', { line, limit: MAX_LINE_LENGTH });
    if (hasInvalidCharacter && lineText.includes(REPLACEMENT_CHARACTER))
      problems.push({ kind: 'invalidCharacter', line, text: lineText });
    const head = parseLineHead(lineText);
    const level = head ? head.level : 0;
    if (level > MAX_LEVEL && depth > MAX_LEVEL)
      throw new UserError('gedcom:nestingTooDeep', { line, limit: MAX_LEVEL });
    const skipsLevel = depth > 0 && level > openLevels[depth - 1] + 1;
    // Prose such as "12 children" has the shape of a line, but neither its level nor a tag's capitals.
    const isProse = !head || level > MAX_LEVEL || (skipsLevel && /[a-z]/.test(head.writtenTag));
    if (isProse || (level === 0) !== (depth === 0)) {
      if (lineText === '' || BLANK_LINE.test(lineText)) continue;
      problems.push({ kind: 'malformedLine', line, text: lineText });
      if (depth > 0) attachTextWithoutLevel(openNodes[depth - 1], lineText, line);
      continue;
    }

    const { tag } = head;
    const value = lineText.slice(head.valueStart);
    const isContinuation = tag === 'CONC' || tag === 'CONT';
    // WikiTree writes CONC at the level of the note that it continues.
    const continuesSibling =
      isContinuation &&
      level === 1 &&
      !openNodes[0].tag.endsWith('NOTE') &&
      openNodes[0].value === '' &&
      depth > 1;
    if (continuesSibling) depth = 2;
    else while (depth > 0 && openLevels[depth - 1] >= level) depth--;
    if (isContinuation && depth > 0) {
      openNodes[depth - 1].value += tag === 'CONT' ? `\n${value}` : value;
      continue;
    }

    const node = createNode(tag, value, line);
    if (depth === 0) node.xref = head.xref;
    else {
      if (skipsLevel) problems.push({ kind: 'skippedLevel', line, text: lineText });
      openNodes[depth - 1].children.push(node);
    }
    nodes.push(node);
    openNodes[depth] = node;
    openLevels[depth++] = level;
  }

  for (const node of nodes) decodeValue(node, dialect);
  return { record: nodes[0], problems, nextLine: firstLine + lines.length - 1 };
}
