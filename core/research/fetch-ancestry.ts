import chunk from 'lodash/chunk';
import groupBy from 'lodash/groupBy';
import uniqBy from 'lodash/uniqBy';
import type { Job } from '../jobs/job';
import type { BackendClient } from '../protocol/backend-client';
import {
  DOWNLOAD_ANCESTRY,
  DOWNLOAD_PARENT_LINKS,
  isResearchError,
  MAX_GENERATIONS_PER_CALL,
  MAX_IDS_PER_CALL,
} from '../protocol/research';
import { getParentLinkKey } from './gedcomx/read-relatives';
import type { RemoteAncestry, RemoteParentLink } from './remote-records';

export const MAX_DOWNLOAD_GENERATIONS = 12;

const WAIT_POLL_INTERVAL_MS = 250;

export interface AncestryRequest {
  backend: Pick<BackendClient, 'callEndpoint'>;
  externalId: string;
  generationCount: number;
  /** Counts down while the records database throttles, and ends with 0. */
  onWait?: (remainingSeconds: number) => void;
}

/** Repeats `sendRequest` after each wait that the records database demands. The wait can be cancelled. */
async function retryWhenThrottled<Reply>(
  sendRequest: () => Promise<Reply>,
  { onWait }: AncestryRequest,
  job: Job,
): Promise<Reply> {
  for (;;) {
    await job.reportProgress(0);
    try {
      return await sendRequest();
    } catch (error) {
      if (!isResearchError(error, 'throttled')) throw error;
      const retryTime = Date.now() + Number(error.params.waitSeconds) * 1000;
      while (Date.now() < retryTime) {
        onWait?.(Math.ceil((retryTime - Date.now()) / 1000));
        await new Promise((resolve) => setTimeout(resolve, WAIT_POLL_INTERVAL_MS));
        await job.reportProgress(0);
      }
      onWait?.(0);
    }
  }
}

function listGeneration({ rootId, parentLinks }: RemoteAncestry, generation: number): string[] {
  let ids = new Set([rootId]);
  for (let depth = 0; depth < generation; depth++) {
    const links = parentLinks.filter(({ childId }) => ids.has(childId));
    ids = new Set(links.map(({ parentId }) => parentId));
  }
  return [...ids];
}

/** Attaches `branch` at `topId`, which differs from the branch's root if that person was merged meanwhile. */
function attachBranch(
  trunk: RemoteAncestry,
  topId: string,
  branch: RemoteAncestry,
): RemoteAncestry {
  const branchLinks = branch.parentLinks.map((link) =>
    link.childId === branch.rootId ? { ...link, childId: topId } : link,
  );
  return {
    rootId: trunk.rootId,
    persons: uniqBy([...trunk.persons, ...branch.persons], 'externalId'),
    parentLinks: uniqBy([...trunk.parentLinks, ...branchLinks], getParentLinkKey),
    couples: uniqBy([...trunk.couples, ...branch.couples], ({ partnerIds }) => partnerIds.join()),
  };
}

/** The first call takes the remainder of the generations, so that 10 need 5 calls and not 257. */
async function fetchGenerations(request: AncestryRequest, job: Job): Promise<RemoteAncestry> {
  const { backend, externalId } = request;
  const generationCount =
    request.generationCount % MAX_GENERATIONS_PER_CALL || MAX_GENERATIONS_PER_CALL;
  let ancestry = await retryWhenThrottled(
    () => backend.callEndpoint(DOWNLOAD_ANCESTRY, { externalId, generationCount }),
    request,
    job,
  );
  const remainingCount = request.generationCount - generationCount;
  const topIds = remainingCount > 0 ? listGeneration(ancestry, generationCount) : [];
  for (const [index, topId] of topIds.entries()) {
    try {
      const branch = await fetchGenerations(
        { ...request, externalId: topId, generationCount: remainingCount },
        job.createSubJob(index / topIds.length, (index + 1) / topIds.length),
      );
      ancestry = attachBranch(ancestry, topId, branch);
    } catch (error) {
      const isGone =
        isResearchError(error, 'personDeleted') || isResearchError(error, 'personMissing');
      if (!isGone) throw error;
    }
  }
  return ancestry;
}

/**
 * Adds each link's relation. An ancestor on two lines may be numbered on only one of them, so a
 * birth link between two downloaded persons also fills an empty parent slot.
 */
function completeLinks(
  { persons, parentLinks }: RemoteAncestry,
  statedLinks: RemoteParentLink[],
): RemoteParentLink[] {
  const sexesById = new Map(persons.map(({ externalId, sex }) => [externalId, sex]));
  const statedLinksByKey = new Map(statedLinks.map((link) => [getParentLinkKey(link), link]));
  const linksByChildId = groupBy(
    parentLinks.map((link) => statedLinksByKey.get(getParentLinkKey(link)) ?? link),
    'childId',
  );
  for (const link of statedLinksByKey.values()) {
    const { childId, parentId, relation = 'birth' } = link;
    if (relation !== 'birth' || !sexesById.has(childId) || !sexesById.has(parentId)) continue;
    const links = linksByChildId[childId] ?? [];
    const isSlotFree =
      links.length < 2 &&
      links.every((other) => sexesById.get(other.parentId) !== sexesById.get(parentId));
    if (isSlotFree) linksByChildId[childId] = [...links, link];
  }
  return Object.values(linksByChildId).flat();
}

/** Downloads any number of generations of ancestors. It writes nothing. */
export async function fetchAncestry(request: AncestryRequest, job: Job): Promise<RemoteAncestry> {
  const ancestry = await fetchGenerations(request, job.createSubJob(0, 0.6));
  const idPages = chunk(
    ancestry.persons.map(({ externalId }) => externalId),
    MAX_IDS_PER_CALL,
  );
  const linkJob = job.createSubJob(0.6, 1);
  const linkPages: RemoteParentLink[][] = [];
  for (const [index, externalIds] of idPages.entries()) {
    linkPages.push(
      await retryWhenThrottled(
        () => request.backend.callEndpoint(DOWNLOAD_PARENT_LINKS, { externalIds }),
        request,
        linkJob.createSubJob(index / idPages.length, 1),
      ),
    );
  }
  return { ...ancestry, parentLinks: completeLinks(ancestry, linkPages.flat()) };
}
