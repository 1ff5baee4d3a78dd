import type { Translate } from '@kinbough/core/i18n/locale';
import type { PropsWithChildren, ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/layout';
import { useLocale } from '@/hooks/use-locale';
import { useGoBack } from '@/navigation/use-go-back';
import type { OutputFile } from '@/platform/platform';
import { showError } from '@/services/errors';
import { CountsCard, type LabelledCount } from './CountsCard';
import { ResultHeader } from './ResultHeader';

interface FileResultProps extends PropsWithChildren {
  title: string;
  file: OutputFile;
  counts: LabelledCount[];
  missingMediaCount: number;
}

function formatFileSize(byteCount: number, t: Translate): string {
  return byteCount < 1_000_000
    ? t('transfer:result.kilobytes', { size: Math.ceil(byteCount / 1000) })
    : t('transfer:result.megabytes', { size: Math.round(byteCount / 100_000) / 10 });
}

/** Describes a finished export or backup. `children` are further notices. */
export function FileResult({
  title,
  file,
  counts,
  missingMediaCount,
  children,
}: FileResultProps): ReactElement {
  const { t } = useLocale();
  const goBack = useGoBack();
  return (
    <>
      <ResultHeader title={title} detail={`${file.name} · ${formatFileSize(file.size, t)}`} />
      <Column>
        <CountsCard counts={counts} />
        {missingMediaCount > 0 && (
          <Banner
            color="warning"
            icon="warning-outline"
            message={t('transfer:result.missingMedia', { count: missingMediaCount })}
          />
        )}
        {children}
      </Column>
      <Column>
        <Button label={t('common:done')} onPress={goBack} />
        <Button
          variant="secondary"
          icon="share-outline"
          label={t('transfer:result.shareAgain')}
          onPress={() => file.shareFile().catch(showError)}
        />
      </Column>
    </>
  );
}
