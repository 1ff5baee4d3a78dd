import { buildFamily, buildPerson, createTreeOf } from '@kinbough/test/support/awkward-families';
import { describe, expect, it } from 'vitest';
import { createLocale } from '../i18n/locale';
import { createJob } from '../jobs/job';
import { createExportableTree } from '../privacy/exportable-tree';
import { updateRecord } from '../store/changes';
import { checkUnsavedRecords } from './check-records';
import { checkTree } from './check-tree';
import { describeFindings } from './describe-finding';
import { createDismissEdit, createReopenEdit } from './dismissals';

const locale = createLocale();
const buildAna = (death) => buildPerson('ana', 'Ana/Test', 'f', { birth: '1950', death });

it('words a finding with its rule, severity, person and values', async () => {
  const tree = await createTreeOf([buildAna('1940')]);
  expect(await describeFindings(tree, await checkTree(tree, createJob()), locale)).toMatchObject([
    {
      title: 'Birth after death',
      severityLabel: 'Impossible',
      message: 'Ana Test would have died before being born.',
      values: ['Birth: 1950', 'Death: 1940'],
    },
  ]);
});

describe('a dismissed finding', () => {
  async function createTreeWithDismissal() {
    const tree = await createTreeOf([buildAna('1940')]);
    const [finding] = await checkTree(tree, createJob());
    await tree.commitEdit(createDismissEdit(finding, 'Ana'));
    return { tree, finding };
  }

  it('is left out', async () => {
    const { tree } = await createTreeWithDismissal();
    expect(await checkTree(tree, createJob())).toEqual([]);
  });

  it('is left out of an export', async () => {
    const { tree } = await createTreeWithDismissal();
    const exportableTree = await createExportableTree(tree, { locale }, createJob());
    expect(await checkTree(exportableTree, createJob())).toEqual([]);
  });

  it('returns when one of its dates changes', async () => {
    const { tree } = await createTreeWithDismissal();
    await tree.commitEdit({
      label: { textKey: 'edit' },
      changes: [updateRecord(buildAna('1940'), buildAna('1941'))],
    });
    expect(await checkTree(tree, createJob())).toHaveLength(1);
  });

  it('can be reopened', async () => {
    const { tree, finding } = await createTreeWithDismissal();
    await tree.commitEdit(createReopenEdit(finding, 'Ana'));
    expect(await checkTree(tree, createJob())).toEqual([finding]);
  });
});

describe('checkUnsavedRecords', () => {
  const family = buildFamily(['ana'], ['child']);
  const child = buildPerson('child', '', 'm', { birth: '1980', baptism: '1979' });

  it('checks an unsaved person against stored relatives and names both events', async () => {
    const tree = await createTreeOf([buildAna('2000'), child, family]);
    expect(await checkUnsavedRecords(tree, [buildAna('1970')])).toMatchObject([
      {
        rule: 'birthAfterMotherDeath',
        events: [
          { ownerId: 'child', eventId: '1' },
          { ownerId: 'ana', eventId: '2' },
        ],
      },
    ]);
  });

  it('uses an unsaved family in place of the stored one', async () => {
    const tree = await createTreeOf([buildAna('1970'), child, family]);
    expect(await checkUnsavedRecords(tree, [buildFamily(['ana'], [['child', 'step']])])).toEqual(
      [],
    );
  });
});
