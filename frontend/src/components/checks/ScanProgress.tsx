import { getOverviewCache } from '@kinbough/core/overview/overview-cache';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/layout';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useTree } from '@/hooks/use-tree';

/** Shows the progress of the background scan that finds warnings and anniversaries. */
export function ScanProgress(): ReactElement {
  const { t } = useTranslation();
  const tree = useTree();
  const [fraction, setFraction] = useState(0);
  useEffect(() => getOverviewCache(tree).progress.subscribe(setFraction), [tree]);
  return (
    <Card>
      <Text variant="label" color="muted">
        {t('checks:scanning')}
      </Text>
      <ProgressBar label={t('checks:scanning')} fraction={fraction} />
    </Card>
  );
}
