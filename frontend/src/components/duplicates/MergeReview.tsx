import type { MergePreview } from '@kinbough/core/merging/merge-preview';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Comparison } from '@/components/compare/Comparison';
import { ScrollContent } from '@/components/screen/ScrollContent';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Column } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { useCanEdit, useTree } from '@/hooks/use-tree';
import { useAppNavigation } from '@/navigation/routes';
import { FooterBar } from './FooterBar';
import { useMergeActions } from './use-merge-actions';

export function MergeReview({ preview }: { preview: MergePreview }): ReactElement {
  const { t } = useTranslation();
  const treeId = useTree().id;
  const navigation = useAppNavigation();
  const canEdit = useCanEdit();
  const { mergePair, toggleDismissal } = useMergeActions(preview);
  const [rightKeys, setRightKeys] = useState(new Set<string>());
  const { kind, ids, rows, match, obstacleKey, isDismissed, isHidden } = preview;
  const canMerge = canEdit && !obstacleKey;

  const openRecord = (id: string): void => {
    if (kind === 'person') navigation.push('Person', { treeId, personId: id });
    else if (kind === 'place') navigation.push('Place', { treeId, placeId: id });
    else navigation.push('Source', { treeId, sourceId: id });
  };

  return (
    <>
      <ScrollContent>
        <Column>
          {obstacleKey && (
            <Banner color="warning" icon="warning-outline" message={t(obstacleKey)} />
          )}
          {isDismissed && (
            <Banner icon="git-branch-outline" message={t('duplicates:merge.isDismissed')} />
          )}
          {isHidden && (
            <Banner icon="eye-off-outline" message={t('duplicates:merge.staysHidden')} />
          )}
          <Comparison
            leftTitle={t('duplicates:merge.left')}
            rightTitle={t('duplicates:merge.right')}
            rows={rows}
            match={match}
            choice={
              canMerge
                ? { mode: 'prefer', selectedKeys: rightKeys, onChange: setRightKeys }
                : undefined
            }
          />
          {canMerge && (
            <Text variant="label" color="secondary">
              {t(`duplicates:merge.hint.${kind}`)}
            </Text>
          )}
          <ButtonRow>
            <Button
              variant="link"
              label={t('duplicates:merge.openLeft')}
              onPress={() => openRecord(ids[0])}
            />
            <Button
              variant="link"
              label={t('duplicates:merge.openRight')}
              onPress={() => openRecord(ids[1])}
            />
          </ButtonRow>
        </Column>
      </ScrollContent>
      {canEdit && (
        <FooterBar>
          <ButtonRow>
            <Button
              variant="secondary"
              label={t(
                isDismissed ? 'duplicates:merge.reopen' : `duplicates:merge.dismiss.${kind}`,
              )}
              onPress={toggleDismissal}
            />
            {canMerge && (
              <Button
                icon="git-merge-outline"
                label={t('duplicates:merge.action')}
                onPress={() => mergePair(rightKeys)}
              />
            )}
          </ButtonRow>
        </FooterBar>
      )}
    </>
  );
}
