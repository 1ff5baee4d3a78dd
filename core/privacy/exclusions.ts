import type { FamilyNode } from '../graph/nodes';
import type { TreeGraph } from '../graph/tree-graph';
import type { Job } from '../jobs/job';
import { getPortraitCandidateIds } from '../media/portraits';
import { getPartnerIds, type Family, type Partners } from '../model/family';
import type { Person, PersonName } from '../model/person';
import type { TreeRecord } from '../model/record';
import type { Tree } from '../store/tree';
import { getTreeSettings, readRecordsInPages } from '../store/tree-reader';
import type { ExportOptions } from './export-options';
import { isLiving } from './living';
import { readMarriedNamePages } from './married-names';
import { NameMatcher } from './name-matcher';
import { collectScopeIds } from './scope';

async function containsBracketedText(tree: Tree): Promise<boolean> {
  if (!(await getTreeSettings(tree)).gedcomHints?.privacyBrackets) return false;
  for await (const page of tree.readPagesWithText(['[['])) {
    if (page.length > 0) return true;
  }
  return false;
}

/** Which records an export removes or masks, and the names and imported ids that identify them. */
export class Exclusions {
  readonly privateNames = new NameMatcher();
  readonly privateImportedIds = new Set<string>();
  /** The media that hidden and masked persons link to, whoever else links to them. */
  readonly privateMediaIds = new Set<string>();
  /** The persons and families that stay and have a hidden event. Their graph nodes are rebuilt. */
  readonly idsWithHiddenEvents = new Set<string>();
  /** The ids of the families to which a child's link is hidden, by child id. */
  readonly hiddenParentFamilyIds = new Map<string, string[]>();
  hiddenPersonCount = 0;
  /** Whether the tree holds `[[text]]` that its program of origin marked private that way. */
  hasBracketedText = false;
  /** False when nothing is hidden, masked or out of scope. */
  isRestricted = false;

  private readonly removedIds = new Set<string>();
  /** The names of the hidden and the masked persons. */
  private readonly namesByPersonId = new Map<string, PersonName[]>();
  private livingById?: Map<string, boolean>;

  /** Reads only the records that have a hidden entry or are masked. */
  static async load(
    tree: Tree,
    options: ExportOptions,
    today: number,
    job: Job,
  ): Promise<Exclusions> {
    const { includeHidden = false, maskLiving, scope } = options;
    const exclusions = new Exclusions();
    if (!includeHidden) {
      exclusions.hasBracketedText = await containsBracketedText(tree);
      exclusions.isRestricted = exclusions.hasBracketedText;
      for await (const page of tree.readPagesWithHiddenEntries()) {
        for (const record of page) exclusions.addHiddenEntries(record);
        await job.reportProgress(0);
      }
    }
    if (!maskLiving && !scope && exclusions.hiddenPersonCount === 0) return exclusions;

    exclusions.isRestricted = true;
    const graph = await tree.getGraph(job.createSubJob(0, 0.5));
    if (scope) {
      const scopeIds = await collectScopeIds(
        graph,
        scope,
        includeHidden,
        job.createSubJob(0.5, 0.6),
      );
      exclusions.removeOutsideScope(graph, scopeIds);
    }
    for (const family of graph.families.values()) {
      if (exclusions.linksNobody(family)) exclusions.removedIds.add(family.id);
      if (job.shouldYield()) await job.reportProgress(0.6);
    }
    if (maskLiving)
      await exclusions.maskLivingPersons(tree, graph, today, job.createSubJob(0.6, 0.9));
    await exclusions.addMarriedNames(tree, graph, job.createSubJob(0.9, 1));
    return exclusions;
  }

  isRemoved(recordId: string | undefined): boolean {
    return recordId !== undefined && this.removedIds.has(recordId);
  }

  /** A person whom sync adds during the export is masked too. */
  isMasked(personId: string | undefined): boolean {
    if (!this.livingById || personId === undefined) return false;
    return this.livingById.get(personId) ?? true;
  }

  /** Tells whether `recordId`, of any kind, is removed or is a masked person. */
  isWithheld(recordId: string | undefined): boolean {
    if (recordId === undefined) return false;
    return this.removedIds.has(recordId) || this.livingById?.get(recordId) === true;
  }

  /** Tells whether a family's own details describe a masked person, or removed persons only. */
  hasPrivateUnion(family: Partners): boolean {
    const partnerIds = getPartnerIds(family);
    if (partnerIds.some((id) => this.isMasked(id))) return true;
    return partnerIds.length > 0 && partnerIds.every((id) => this.isRemoved(id));
  }

  private addHiddenEntries(record: TreeRecord): void {
    this.isRestricted = true;
    if ('hiddenFromExport' in record && record.hiddenFromExport) {
      this.removedIds.add(record.id);
      if (record.importedId) this.privateImportedIds.add(record.importedId);
    } else if ('events' in record && record.events.some((event) => event.hiddenFromExport)) {
      this.idsWithHiddenEvents.add(record.id);
    }
    if (record.kind === 'family') this.addHiddenChildLinks(record);
    if (record.kind !== 'person') return;
    if (record.hiddenFromExport) {
      this.hiddenPersonCount++;
      this.namesByPersonId.set(record.id, record.names);
      this.addPrivateMedia(record);
    }
    for (const name of record.names) {
      if (record.hiddenFromExport || name.hiddenFromExport) this.privateNames.addName(name);
    }
  }

  private async addMarriedNames(tree: Tree, graph: TreeGraph, job: Job): Promise<void> {
    for await (const page of readMarriedNamePages(tree, graph, this.namesByPersonId, job)) {
      for (const name of page) this.privateNames.addInferredName(name);
    }
  }

  private addPrivateMedia(person: Person): void {
    for (const mediaId of getPortraitCandidateIds(person)) this.privateMediaIds.add(mediaId);
    for (const { media } of person.events)
      media?.forEach(({ mediaId }) => this.privateMediaIds.add(mediaId));
  }

  private addHiddenChildLinks(family: Family): void {
    for (const { childId, hiddenFromExport } of family.children) {
      const familyIds = this.hiddenParentFamilyIds.get(childId) ?? [];
      if (hiddenFromExport) this.hiddenParentFamilyIds.set(childId, [...familyIds, family.id]);
    }
  }

  private removeOutsideScope(graph: TreeGraph, scopeIds: ReadonlySet<string>): void {
    for (const ids of [graph.persons.keys(), graph.families.keys()]) {
      for (const id of ids) {
        if (!scopeIds.has(id)) this.removedIds.add(id);
      }
    }
  }

  /** Tells whether removing persons leaves `family` with no partner and no pair of siblings. */
  private linksNobody(family: FamilyNode): boolean {
    const partnerIds = getPartnerIds(family);
    if (partnerIds.some((id) => !this.isRemoved(id))) return false;
    const childCount = family.children.filter(({ childId }) => !this.isRemoved(childId)).length;
    const hasLostMember = partnerIds.length > 0 || childCount < family.children.length;
    return hasLostMember && childCount < 2;
  }

  private async maskLivingPersons(
    tree: Tree,
    graph: TreeGraph,
    today: number,
    job: Job,
  ): Promise<void> {
    this.livingById = new Map();
    const livingIds: string[] = [];
    for (const personId of graph.persons.keys()) {
      const isAlive = isLiving(graph, personId, today);
      this.livingById.set(personId, isAlive);
      if (isAlive) livingIds.push(personId);
      if (job.shouldYield()) await job.reportProgress(0);
    }
    for await (const page of readRecordsInPages(tree, 'person', livingIds, job)) {
      for (const person of page) {
        for (const name of person.names) this.privateNames.addName(name);
        this.namesByPersonId.set(person.id, person.names);
        if (person.importedId) this.privateImportedIds.add(person.importedId);
        this.addPrivateMedia(person);
      }
    }
  }
}
