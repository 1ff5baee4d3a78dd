import type { ExportScope } from '@kinbough/core/privacy/export-options';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PersonField } from '@/components/people/PersonField';
import { Button } from '@/components/ui/Button';
import { ChoiceTiles } from '@/components/ui/ChoiceTiles';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import type { GedcomExportRequest, GedcomFormat } from '@/services/gedcom-export';
import { ExportPrivacy } from './ExportPrivacy';
import { useExportPrivacy } from './use-export-privacy';

const FORMAT_CHOICES = [
  { value: 'gedcom', icon: 'document-text-outline' },
  { value: 'gedzip', icon: 'images-outline' },
] as const;

const SCOPE_CHOICES = [
  { value: 'everyone', icon: 'people-outline' },
  { value: 'ancestors', icon: 'arrow-up-outline' },
  { value: 'descendants', icon: 'arrow-down-outline' },
] as const;

interface ExportFormProps {
  /** The person whose ancestors or descendants are offered first. */
  initialPersonId: string;
  onSubmit: (request: GedcomExportRequest) => void;
}

export function ExportForm({ initialPersonId, onSubmit }: ExportFormProps): ReactElement {
  const { t } = useTranslation();
  const privacy = useExportPrivacy();
  const [format, setFormat] = useState<GedcomFormat>('gedcom');
  const [direction, setDirection] = useState<ExportScope['direction'] | 'everyone'>('everyone');
  const [personId, setPersonId] = useState(initialPersonId);
  const [includeDna, setIncludeDna] = useState(false);
  const scope = direction === 'everyone' ? undefined : { personId, direction };
  return (
    <>
      <Section isForm title={t('transfer:export.format.title')}>
        <ChoiceTiles
          isLabelHidden
          label={t('transfer:export.format.title')}
          choices={FORMAT_CHOICES.map((choice) => ({
            ...choice,
            label: t(`transfer:export.format.${choice.value}.label`),
            detail: t(`transfer:export.format.${choice.value}.detail`),
          }))}
          value={format}
          onChange={setFormat}
        />
      </Section>
      <Section isForm title={t('transfer:export.scope.title')}>
        <ChoiceTiles
          isLabelHidden
          label={t('transfer:export.scope.title')}
          choices={SCOPE_CHOICES.map((choice) => ({
            ...choice,
            label: t(`transfer:export.scope.${choice.value}`),
          }))}
          value={direction}
          onChange={setDirection}
        />
        {scope && (
          <PersonField
            label={t(`transfer:export.scope.${direction}Of`)}
            personId={personId}
            onChange={setPersonId}
          />
        )}
      </Section>
      <Section isForm title={t('transfer:privacy.title')}>
        <ExportPrivacy privacy={privacy} scope={scope} />
        <SwitchRow
          icon="flask-outline"
          iconColor="teal"
          title={t('transfer:export.includeDna')}
          value={includeDna}
          onChange={setIncludeDna}
        />
      </Section>
      <Button
        icon="share-outline"
        label={t('transfer:export.action')}
        onPress={() => onSubmit({ format, options: { ...privacy.options, includeDna, scope } })}
      />
    </>
  );
}
