import { createFamilyBook } from '@kinbough/core/books/family-book';
import { createChartDoc } from '@kinbough/core/charts/catalogue';
import { createEditLabel } from '@kinbough/core/editing/edit-labels';
import { createMemoryFile } from '@kinbough/core/files/byte-streams';
import { createLocale } from '@kinbough/core/i18n/locale';
import { createJob } from '@kinbough/core/jobs/job';
import { stageMediaFile } from '@kinbough/core/media/staged-files';
import { createReportDoc } from '@kinbough/core/reports/report-docs';
import { createRecord, deleteRecord, updateRecord } from '@kinbough/core/store/changes';

/** A PNG of 4 by 3 pixels. */
const PICTURE_BASE64 =
  'iVBORw0KGgoAAAANSUhEUgAAAAQAAAADCAIAAAA7ljmRAAAAGElEQVQI12M8uaGLAQZYTpy+jOCcROIAAJ+ABtoUCp7bAAAAAElFTkSuQmCC';

async function addPortrait(tree, person) {
  const file = createMemoryFile(
    'Arthur.png',
    new Uint8Array(Buffer.from(PICTURE_BASE64, 'base64')),
  );
  const media = await stageMediaFile(tree, file);
  const editId = await tree.commitEdit({
    label: createEditLabel('personEdited', [person]),
    changes: [
      createRecord(media),
      updateRecord(person, { ...person, media: [{ id: '1', mediaId: media.id }] }),
    ],
  });
  return { mediaId: media.id, editId };
}

async function addDocuments(tree, person) {
  const chart = createChartDoc('ahnentafel', {
    id: tree.ids.createUuid(),
    rootPersonId: person.id,
  });
  const report = createReportDoc(tree.ids.createUuid(), 'person', { personId: person.id });
  const { book, docs } = await createFamilyBook(
    tree,
    person,
    { locale: createLocale() },
    createJob(),
  );
  await tree.commitEdit({
    label: { textKey: 'books:created', params: { name: book.title } },
    changes: [chart, report, book, ...docs].map(createRecord),
  });
  return { chartId: chart.id, reportId: report.id, bookId: book.id };
}

async function addDuplicate(tree, person) {
  const duplicate = { ...person, id: tree.ids.createUuid() };
  await tree.commitEdit({
    label: createEditLabel('personAdded', [duplicate]),
    changes: [createRecord(duplicate)],
  });
  return duplicate;
}

async function getFirstId(tree, kind) {
  const [record] = await tree.queries.listRecords(kind, { limit: 1 });
  return record.id;
}

/**
 * Adds what the sample `tree` lacks for every screen to have content: a picture, a chart, a report,
 * a book, a duplicate and a person in the trash. Returns the ids that `getScreenPaths` takes.
 */
export async function addScreenRecords(tree) {
  const persons = await tree.queries.listRecords('person', { limit: 100 });
  const findPerson = (given) => persons.find(({ names }) => names[0].given === given);
  const arthur = findPerson('Arthur');

  const trashedPerson = await addDuplicate(tree, findPerson('Hugo'));
  await tree.commitEdit({
    label: createEditLabel('personDeleted', [trashedPerson]),
    changes: [deleteRecord(trashedPerson)],
  });

  return {
    treeId: tree.id,
    personId: arthur.id,
    duplicateId: (await addDuplicate(tree, arthur)).id,
    familyId: await getFirstId(tree, 'family'),
    placeId: await getFirstId(tree, 'place'),
    sourceId: await getFirstId(tree, 'source'),
    todoId: await getFirstId(tree, 'todo'),
    ...(await addDocuments(tree, findPerson('Clara'))),
    ...(await addPortrait(tree, arthur)),
  };
}
