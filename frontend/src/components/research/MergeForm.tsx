import { buildUnlinkEdit, getExternalLink } from '@kinbough/core/research/external-links';
import { buildMergeEdit } from '@kinbough/core/research/merge-record';
import { RecordsImporter } from '@kinbough/core/research/records-importer';
import type { RecordsProvider } from '@kinbough/core/research/remote-records';
import { getDefaultSelection, type RecordReview } from '@kinbough/core/research/review-record';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Comparison } from '@/components/compare/Comparison';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useCommitEdit } from '@/hooks/use-commit-edit';
import { useCanEdit, useTree } from '@/hooks/use-tree';
import { useAppNavigation } from '@/navigation/routes';
import { useServices } from '@/services/app-services';
import { showError } from '@/services/errors';
import { HintList } from './HintList';
import { openResearchTab } from './open-research-tab';

interface MergeFormProps {
  review: RecordReview;
  provider: RecordsProvider;
}

export function MergeForm({ review, provider }: MergeFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { browser } = useServices().platform;
  const tree = useTree();
  const canEdit = useCanEdit();
  const commitEdit = useCommitEdit();
  const [selectedKeys, setSelectedKeys] = useState(() => getDefaultSelection(review));
  const { person, record, rows, match } = review;
  const { externalId, url } = record.person;
  const linkedId = getExternalLink(person, provider)?.externalId;

  const merge = useMutation({
    async mutationFn() {
      const importer = new RecordsImporter(tree, provider, Date.now());
      if (await commitEdit(await buildMergeEdit(importer, review, selectedKeys)))
        openResearchTab(navigation, tree.id, person.id);
    },
    onError: (error) => showError(error),
  });

  return (
    <>
      <Comparison
        leftTitle={t('records:review.yourTree')}
        rightTitle={provider.name}
        rows={rows}
        match={match}
        choice={canEdit ? { mode: 'include', selectedKeys, onChange: setSelectedKeys } : undefined}
      />
      <Column>
        {canEdit && linkedId !== undefined && linkedId !== externalId && (
          <Banner color="warning" message={t('records:review.relinks', { externalId: linkedId })} />
        )}
        {canEdit && (
          <>
            <Text variant="detail" color="muted">
              {t('records:review.explanation')}
            </Text>
            <Button
              icon="git-merge-outline"
              label={
                selectedKeys.size > 0
                  ? t('records:review.merge', { count: selectedKeys.size })
                  : t('records:review.linkOnly')
              }
              isBusy={merge.isPending}
              onPress={() => merge.mutate()}
            />
          </>
        )}
        {url !== undefined && (
          <Button
            variant="secondary"
            icon="open-outline"
            label={t('records:review.open', { provider: provider.name })}
            onPress={() => browser.openPage(url).catch(showError)}
          />
        )}
      </Column>
      <HintList externalId={externalId} provider={provider} />
      {canEdit && linkedId === externalId && (
        <ListRow
          isDestructive
          icon="unlink-outline"
          title={t('records:review.unlink')}
          detail={t('records:review.unlinkDetail')}
          trailing={null}
          onPress={() => commitEdit(buildUnlinkEdit(person, provider))}
        />
      )}
    </>
  );
}
