import {
  createFamilyNode,
  createPersonNode,
  type FamilyNode,
  type PersonNode,
} from '../graph/nodes';
import { TreeGraph } from '../graph/tree-graph';
import { JobCancelledError, type Job } from '../jobs/job';
import type { SqlReader } from './database';
import { readNodePages } from './record-pages';
import type { RecordTransition } from './write-edits';

function updateGraph(graph: TreeGraph, transitions: RecordTransition[]): void {
  for (const { kind, id, after } of transitions) {
    if (after?.kind === 'person') graph.setPerson(createPersonNode(after));
    else if (after?.kind === 'family') graph.setFamily(createFamilyNode(after));
    else if (kind === 'person') graph.removePerson(id);
    else if (kind === 'family') graph.removeFamily(id);
  }
}

/** Loads a tree's graph once and keeps it current as edits commit. */
export class GraphCache {
  private graph?: TreeGraph;
  private pendingLoad?: Promise<TreeGraph>;
  private transitionsDuringLoad: RecordTransition[][] = [];

  constructor(
    private readonly reader: SqlReader,
    private readonly treeKey: number,
    private readonly countNodes: () => Promise<number>,
  ) {}

  getLoadedGraph(): TreeGraph | undefined {
    return this.graph;
  }

  async getGraph(job: Job): Promise<TreeGraph> {
    if (this.graph) return this.graph;
    if (!this.pendingLoad) {
      this.pendingLoad = this.loadGraph(job).finally(() => {
        this.pendingLoad = undefined;
        this.transitionsDuringLoad = [];
      });
      return this.pendingLoad;
    }
    try {
      return await this.pendingLoad;
    } catch (error) {
      // The job that started the load was cancelled; this caller's job was not.
      if (error instanceof JobCancelledError) return this.getGraph(job);
      throw error;
    }
  }

  applyTransitions(transitions: RecordTransition[]): void {
    if (this.graph) updateGraph(this.graph, transitions);
    else if (this.pendingLoad) this.transitionsDuringLoad.push(transitions);
  }

  clearGraph(): void {
    this.graph = undefined;
  }

  private async loadGraph(job: Job): Promise<TreeGraph> {
    const graph = new TreeGraph();
    const nodeCount = await this.countNodes();
    for await (const page of readNodePages<PersonNode>(this.reader, this.treeKey, 'person')) {
      for (const node of page) graph.setPerson(node);
      await job.reportProgress(graph.persons.size / nodeCount);
    }
    for await (const page of readNodePages<FamilyNode>(this.reader, this.treeKey, 'family')) {
      for (const node of page) graph.setFamily(node);
      await job.reportProgress((graph.persons.size + graph.families.size) / nodeCount);
    }
    updateGraph(graph, this.transitionsDuringLoad.flat());
    this.graph = graph;
    return graph;
  }
}
