import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useTree } from '@/hooks/use-tree';
import { updateSettings, useSettings } from '@/state/settings';

/** Marks the sample family until the user keeps it as a tree of their own. */
export function SampleBanner(): ReactElement | null {
  const { t } = useTranslation();
  const tree = useTree();
  const isSample = useSettings((settings) => settings.sampleTreeId === tree.id);
  if (!isSample) return null;
  return (
    <Banner
      isFullWidth
      icon="eye-outline"
      message={t('welcome:sample.banner')}
      action={
        <Button
          isPill
          variant="link"
          label={t('welcome:sample.keep')}
          onPress={() => updateSettings({ sampleTreeId: undefined })}
        />
      }
    />
  );
}
