import type { ExportScope } from '@kinbough/core/privacy/export-options';
import { createExportableTree } from '@kinbough/core/privacy/exportable-tree';
import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Column } from '@/components/ui/layout';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useLocale } from '@/hooks/use-locale';
import { useTreeQuery } from '@/hooks/use-tree-query';
import { describeError } from '@/services/errors';
import { CountsCard } from './CountsCard';
import type { ExportPrivacyState } from './use-export-privacy';

interface ExportPrivacyProps {
  privacy: Pick<ExportPrivacyState, 'maskLiving' | 'setMaskLiving'>;
  scope?: ExportScope;
}

/** Counts the persons that an export includes, hides and could mask, above the mask switch. */
export function ExportPrivacy({ privacy, scope }: ExportPrivacyProps): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const { data: counts, error } = useTreeQuery(['exportCounts', scope], async (tree, job) =>
    (await createExportableTree(tree, { locale, scope }, job)).countPersons(job),
  );
  const detailKey = privacy.maskLiving ? 'transfer:privacy.masked' : 'transfer:privacy.unmasked';
  return (
    <Column>
      {error ? (
        <Banner color="danger" icon="alert-circle-outline" message={describeError(error)} />
      ) : (
        <CountsCard
          counts={[
            { labelKey: 'transfer:privacy.included', count: counts?.included, color: 'accent' },
            { labelKey: 'transfer:privacy.hidden', count: counts?.hidden },
            { labelKey: 'transfer:privacy.living', count: counts?.living },
          ]}
        />
      )}
      <SwitchRow
        icon="shield-checkmark-outline"
        iconColor="info"
        title={t('transfer:privacy.maskLiving')}
        detail={counts?.living ? t(detailKey, { count: counts.living }) : undefined}
        value={privacy.maskLiving}
        onChange={privacy.setMaskLiving}
      />
    </Column>
  );
}
