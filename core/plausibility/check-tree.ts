import { convertTimeToDay } from '../dates/day-range';
import type { Job } from '../jobs/job';
import type { Family } from '../model/family';
import type { Person } from '../model/person';
import { scanEventOwners } from '../store/scan-event-owners';
import type { TreeReader } from '../store/tree-reader';
import { findAncestorLoops } from './ancestor-loops';
import { checkFamily, checkPerson } from './apply-rules';
import { partitionFindings } from './dismissals';
import { FactIndex } from './facts';
import { compareFindings, type Finding } from './finding';

/** Collects a whole tree, all persons before any family, and then applies every rule. */
export class TreeChecker {
  private readonly index: FactIndex;

  /** `today` is a Julian day number. */
  constructor(today: number) {
    this.index = new FactIndex(today);
  }

  addRecord(record: Person | Family): void {
    if (record.kind === 'person') this.index.addPerson(record);
    else this.index.addFamily(record);
  }

  /** Returns all findings, dismissed ones included, in the order of `compareFindings`. */
  async getFindings(job: Job): Promise<Finding[]> {
    const { index } = this;
    const findings: Finding[] = [];
    const partnerIds: string[] = [];
    for (const person of index.persons.values()) {
      findings.push(...checkPerson(person, index.today));
      if (person.unions.length > 0) partnerIds.push(person.id);
      if (job.shouldYield()) await job.reportProgress(0);
    }
    for (const family of index.families.values()) {
      findings.push(...checkFamily(family));
      if (job.shouldYield()) await job.reportProgress(0.5);
    }
    const getParentIds = (id: string): string[] => index.persons.get(id)?.parentIds ?? [];
    const loops = await findAncestorLoops(partnerIds, getParentIds, job);
    return findings.concat(loops).sort(compareFindings);
  }
}

/** Returns the findings of the whole tree that are not dismissed, the impossible ones first. */
export async function checkTree(reader: TreeReader, job: Job): Promise<Finding[]> {
  const checker = new TreeChecker(convertTimeToDay(Date.now()));
  await scanEventOwners(reader, job.createSubJob(0, 0.8), (record) => checker.addRecord(record));
  const findings = await checker.getFindings(job.createSubJob(0.8, 1));
  return (await partitionFindings(reader, findings)).open;
}
