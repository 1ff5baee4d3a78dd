import type { ChildLink, Family } from '../../model/family';
import { findContainedNodes, findOriginals } from '../mapping/basis';
import { listParentLines, serializeRelations } from '../mapping/child-relations';
import { FAMILY_FIELDS } from '../mapping/fields';
import { RESTRICTION_MARK } from '../mapping/privacy-marks';
import type { ExportContext } from './export-context';
import { writeAnnotations } from './write-annotations';
import { writeEvents } from './write-events';
import { findLinkMarks, writeFields, writeNodes } from './write-unread';

function writePartner(
  context: ExportContext,
  family: Family,
  tag: string,
  personId: string | undefined,
): void {
  if (!context.writePointer(1, tag, personId)) return;
  // The partner may have changed slots since the import.
  writeNodes(
    context,
    2,
    findContainedNodes(family, 'HUSB', personId) ?? findContainedNodes(family, 'WIFE', personId),
  );
}

function writeChild(context: ExportContext, link: ChildLink): void {
  if (!context.writePointer(1, 'CHIL', link.childId)) return;
  const originals = link.unread && findOriginals(link, 'CHIL', serializeRelations(link));
  writeNodes(context, 2, originals ?? listParentLines(link));
  writeNodes(context, 2, findLinkMarks(link));
  writeNodes(context, 2, findContainedNodes(link, 'CHIL'));
}

/** Writes `family`, whose children must be in birth order. */
export function writeFamily(context: ExportContext, family: Family): void {
  context.lines.writeRecordLine(context.xrefs.getXref(family.id), 'FAM');
  writePartner(context, family, 'HUSB', family.partner1Id);
  writePartner(context, family, 'WIFE', family.partner2Id);
  for (const link of family.children) writeChild(context, link);
  writeEvents(context, family, 'family');
  writeFields(context, 1, family, FAMILY_FIELDS);
  writeAnnotations(context, 1, family, RESTRICTION_MARK);
}
