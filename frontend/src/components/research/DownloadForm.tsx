import { getDisplayName } from '@kinbough/core/model/names';
import { getExternalLink } from '@kinbough/core/research/external-links';
import { MAX_DOWNLOAD_GENERATIONS } from '@kinbough/core/research/fetch-ancestry';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PersonRow } from '@/components/people/PersonRow';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Column } from '@/components/ui/layout';
import { Stepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import { useTree } from '@/hooks/use-tree';
import { useAppNavigation } from '@/navigation/routes';
import type { PersonResearchProps } from './RecordsActions';
import type { DownloadRequest } from './use-ancestor-download';

const DEFAULT_GENERATION_COUNT = 4;

interface DownloadFormProps extends PersonResearchProps {
  onStart: (request: DownloadRequest) => void;
}

export function DownloadForm({ person, provider, onStart }: DownloadFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const params = { treeId: useTree().id, personId: person.id };
  const [generationCount, setGenerationCount] = useState(DEFAULT_GENERATION_COUNT);
  const externalId = getExternalLink(person, provider)?.externalId;
  const textParams = { name: getDisplayName(person, t), provider: provider.name };

  if (externalId === undefined) {
    return (
      <EmptyState
        icon="link-outline"
        title={t('records:download.unlinked.title')}
        message={t('records:download.unlinked.message', textParams)}
      >
        <Button
          label={t('records:actions.search', textParams)}
          onPress={() => navigation.replace('RecordSearch', params)}
        />
      </EmptyState>
    );
  }
  return (
    <>
      <PersonRow
        person={person}
        detail={externalId}
        onPress={() => navigation.navigate('RecordReview', { ...params, externalId })}
      />
      <Column $gap="none">
        <Stepper
          label={t('records:download.generations')}
          value={generationCount}
          min={1}
          max={MAX_DOWNLOAD_GENERATIONS}
          onChange={setGenerationCount}
        />
        <Text variant="detail" color="muted">
          {t('records:download.limit', { total: 2 ** (generationCount + 1) - 2 })}
        </Text>
      </Column>
      <Text variant="label" color="secondary">
        {t('records:download.explanation', textParams)}
      </Text>
      <Button
        icon="cloud-download-outline"
        label={t('records:download.start')}
        onPress={() => onStart({ personId: person.id, externalId, provider, generationCount })}
      />
    </>
  );
}
