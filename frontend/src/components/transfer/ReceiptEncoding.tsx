import type { InputFile } from '@kinbough/core/files/byte-streams';
import type { GedcomEncoding } from '@kinbough/core/gedcom/encodings';
import type { ImportReceipt } from '@kinbough/core/gedcom/import-receipt';
import { previewEncodings, type EncodingPreview } from '@kinbough/core/gedcom/preview-encodings';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/layout';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { showError } from '@/services/errors';
import { runJob } from '@/services/run-job';
import { EncodingSheet } from './EncodingSheet';

export interface RereadActions {
  /** Resolves to undefined when the user declines to pick the file. */
  getFile: () => Promise<InputFile | undefined>;
  rereadFile: (file: InputFile, encoding: GedcomEncoding) => Promise<void>;
}

interface ReceiptEncodingProps {
  receipt: ImportReceipt;
  actions?: RereadActions;
}

/** Shows a few names in the encoding that read them, and lets the user choose another. */
export function ReceiptEncoding({ receipt, actions }: ReceiptEncodingProps): ReactElement | null {
  const { t } = useTranslation();
  const [request, setRequest] = useState<{ file: InputFile; previews: EncodingPreview[] }>();
  const { encoding, fileName, nameSamples = [] } = receipt;

  const openPreviews = async (): Promise<void> => {
    const file = await actions?.getFile();
    if (!file) return;
    const previews = await runJob(t('transfer:encoding.progress', { fileName }), (job) =>
      previewEncodings(file, job, encoding),
    );
    if (previews) setRequest({ file, previews });
  };

  const selectEncoding = (selectedEncoding: GedcomEncoding): void => {
    setRequest(undefined);
    if (request) void actions?.rereadFile(request.file, selectedEncoding);
  };

  if (nameSamples.length === 0) return null;
  return (
    <Section title={t('transfer:encoding.check')}>
      <Card $gap="xs">
        <Text>{nameSamples.join(' · ')}</Text>
        <Text variant="detail" color="muted">
          {t('transfer:encoding.readAs', { encoding: t(`gedcom:encodings.${encoding}`) })}
        </Text>
      </Card>
      {actions && !encoding.startsWith('utf-16') && (
        <Button
          variant="secondary"
          icon="language-outline"
          label={t('transfer:encoding.change')}
          onPress={() => openPreviews().catch(showError)}
        />
      )}
      <EncodingSheet
        previews={request?.previews ?? []}
        currentEncoding={encoding}
        isOpen={request !== undefined}
        onClose={() => setRequest(undefined)}
        onSelect={selectEncoding}
      />
    </Section>
  );
}
