import { mapInJob } from '../../jobs/job-collections';
import { checkTree } from '../../plausibility/check-tree';
import { describeFinding, type DescribedFinding } from '../../plausibility/describe-finding';
import { involvesAnyRecord } from '../../plausibility/finding';
import { createEventFilter, hasMatchingEvent, listScopeIds } from '../data/selection';
import { createParagraph } from '../document';
import { buildSortedTables, type ListItem } from '../lists/sorted-table';
import type { CellGetters } from '../parts';
import type { ReportType } from '../report-type';
import { toPlainText } from '../rich-text';

interface FindingItem extends ListItem {
  finding: DescribedFinding;
}

const CELLS: CellGetters<FindingItem> = {
  rule: ({ finding }) => finding.title,
  severity: ({ finding }) => finding.severityLabel,
  people: ({ finding }, { records }) => records.getNames(finding.personIds, ', '),
  values: ({ finding }) => finding.values.join('; '),
  explanation: ({ finding }) => finding.message,
};

export const plausibilityReport: ReportType = {
  personRole: 'filter',
  hasEventFilter: true,
  paramNames: [],
  partKind: 'columns',
  parts: Object.keys(CELLS),
  optionalParts: ['explanation'],
  async buildContent(context, job) {
    const { reader, records, params, locale } = context;
    let findings = await checkTree(reader, job.createSubJob(0, 0.7));
    if (params.personId !== undefined) {
      const graph = await reader.getGraph(job.createSubJob(0.7, 0.75));
      const scopeIds = await listScopeIds(
        graph,
        params.personId,
        params,
        job.createSubJob(0.75, 0.8),
      );
      findings = findings.filter((finding) => involvesAnyRecord(finding, scopeIds));
    }
    await records.loadPersons(
      findings.flatMap(({ personIds }) => personIds),
      job.createSubJob(0.8, 0.85),
    );
    await records.loadUsedPlaces(job.createSubJob(0.85, 0.9));

    const matchesEvent = createEventFilter(context);
    findings = findings.filter(
      ({ personIds }) =>
        personIds.some((id) =>
          hasMatchingEvent(records.getPerson(id) ?? { events: [] }, matchesEvent),
        ) || matchesEvent(undefined),
    );
    if (findings.length === 0)
      return { blocks: [createParagraph(locale.t('reports:plausibility.none'), 'remark')] };
    const items = await mapInJob(
      findings,
      job.createSubJob(0.9, 0.95),
      (finding, index): FindingItem => {
        const described = describeFinding(finding, records.persons, locale, ({ id }) =>
          toPlainText(records.getName(id)),
        );
        return {
          finding: described,
          sortKey: index,
          link: { type: 'finding', finding },
        };
      },
    );
    return buildSortedTables(items, CELLS, context, job.createSubJob(0.95, 1));
  },
};
