import type { InputFile } from '@kinbough/core/files/byte-streams';
import type { ImportReceipt } from '@kinbough/core/gedcom/import-receipt';
import { getBaseName } from '@kinbough/core/gedcom/media-paths';
import { relinkMedia } from '@kinbough/core/gedcom/relink-media';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useCanEdit, useTree } from '@/hooks/use-tree';
import { useAppNavigation } from '@/navigation/routes';
import { runJob } from '@/services/run-job';
import { showToast } from '@/state/overlays';
import { ExpandableList } from './ExpandableList';
import { PickFilesButton } from './PickFilesButton';

export function ReceiptMissingMedia({
  receipt: { missingMedia },
}: {
  receipt: ImportReceipt;
}): ReactElement | null {
  const { t } = useTranslation();
  const tree = useTree();
  const navigation = useAppNavigation();
  const canEdit = useCanEdit();

  const relinkFiles = (files: InputFile[]): Promise<void> =>
    runJob(t('transfer:receipt.media.progress'), async (job) => {
      const count = await relinkMedia(tree, files, job);
      showToast({
        message:
          count > 0 ? t('gedcom:mediaRelinked', { count }) : t('transfer:receipt.media.noMatch'),
      });
    });

  if (missingMedia.length === 0) return null;
  return (
    <Section title={t('transfer:receipt.media.title')}>
      <Text variant="label" color="secondary">
        {t('transfer:receipt.media.message', { count: missingMedia.length })}
      </Text>
      {canEdit && (
        <PickFilesButton
          multiple
          variant="secondary"
          icon="images-outline"
          label={t('transfer:receipt.media.relink')}
          onPick={relinkFiles}
        />
      )}
      <ExpandableList
        items={missingMedia}
        renderItem={({ mediaId, path }) => (
          <ListRow
            icon="image-outline"
            iconColor="muted"
            title={getBaseName(path)}
            detail={path.replace(/[^\\/]*$/, '')}
            onPress={() => navigation.navigate('Media', { treeId: tree.id, mediaId })}
          />
        )}
      />
    </Section>
  );
}
