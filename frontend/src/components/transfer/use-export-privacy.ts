import type { ExportOptions } from '@kinbough/core/privacy/export-options';
import { useMemo, useState } from 'react';
import { useLocale } from '@/hooks/use-locale';
import { useSettings } from '@/state/settings';

export interface ExportPrivacyState {
  maskLiving: boolean;
  setMaskLiving: (maskLiving: boolean) => void;
  /** The options for `createExportableTree`. */
  options: ExportOptions;
}

/** Holds the mask switch of one export. It follows Settings until the user changes it. */
export function useExportPrivacy(destination: 'file' | 'website' = 'file'): ExportPrivacyState {
  const locale = useLocale();
  const defaultValue = useSettings((settings) =>
    destination === 'file' ? settings.maskLivingInFiles : settings.maskLivingOnWebsites,
  );
  const [chosenValue, setMaskLiving] = useState<boolean>();
  const maskLiving = chosenValue ?? defaultValue;
  return useMemo(
    () => ({ maskLiving, setMaskLiving, options: { locale, maskLiving } }),
    [locale, maskLiving],
  );
}
