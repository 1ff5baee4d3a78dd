/** A GEDCOM line with its substructures. */
export interface GedcomNode {
  /** In upper case. */
  tag: string;
  /** The unescaped text, with CONC and CONT lines joined. Empty when the line holds a pointer. */
  value: string;
  /** The xref that the line points to, without the `@` signs. */
  pointer: string | undefined;
  /** The xref that a record defines, without the `@` signs. */
  xref: string | undefined;
  line: number;
  children: GedcomNode[];
}

export function createNode(
  tag: string,
  value: string,
  line: number,
  children: GedcomNode[] = [],
): GedcomNode {
  return { tag, value, pointer: undefined, xref: undefined, line, children };
}

export function findChild<Node extends { tag: string }>(
  parent: { children?: Node[] } | undefined,
  tag: string,
): Node | undefined {
  return parent?.children?.find((child) => child.tag === tag);
}

/** Returns the trimmed value of the first child with `tag`, or undefined when it is absent or blank. */
export function getChildText(
  parent: { children?: { tag: string; value?: string }[] } | undefined,
  tag: string,
): string | undefined {
  return findChild(parent, tag)?.value?.trim() || undefined;
}

/** Removes and returns the first child that `isMatch` accepts. What no reader takes is kept unread. */
export function takeChild(
  parent: GedcomNode,
  isMatch: (child: GedcomNode) => boolean,
): GedcomNode | undefined {
  const index = parent.children.findIndex(isMatch);
  return index === -1 ? undefined : parent.children.splice(index, 1)[0];
}

/** Removes and returns every child that `isMatch` accepts. */
export function takeChildren(
  parent: GedcomNode,
  isMatch: (child: GedcomNode) => boolean,
): GedcomNode[] {
  const matches = parent.children.filter(isMatch);
  if (matches.length > 0) parent.children = parent.children.filter((child) => !isMatch(child));
  return matches;
}

export function hasText(node: GedcomNode): boolean {
  return node.value.trim() !== '';
}

/** Calls `readChild` for each child in order, and removes those for which it returns true. */
export function consumeChildren(
  parent: GedcomNode,
  readChild: (child: GedcomNode) => boolean,
): void {
  parent.children = parent.children.filter((child) => !readChild(child));
}
