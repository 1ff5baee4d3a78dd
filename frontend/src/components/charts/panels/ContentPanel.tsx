import type { ChartDefinition, ChartFacts } from '@kinbough/core/charts/chart';
import { BOX_FIELDS } from '@kinbough/core/model/chart-doc';
import xor from 'lodash/xor';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PersonField } from '@/components/people/PersonField';
import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { OptionFields } from '../OptionFields';
import { SwitchSetting, useChartForm } from '../setting-fields';

interface ContentPanelProps {
  definition: ChartDefinition;
  facts?: ChartFacts;
  onFindPerson: (personId: string) => void;
}

export function ContentPanel({ definition, facts, onFindPerson }: ContentPanelProps): ReactElement {
  const { t } = useTranslation();
  const { settings, setSettings } = useChartForm();
  const { requiredOptions, otherOptions, personDisplay } = definition;
  return (
    <>
      {definition.type === 'everyone' && (
        <PersonField
          label={t('chartEditor:findPerson')}
          personId={undefined}
          onChange={onFindPerson}
        />
      )}
      <OptionFields names={[...requiredOptions, ...otherOptions]} facts={facts} />
      {(personDisplay === 'cards' || personDisplay === 'labels') && (
        <Section isForm title={t('chartEditor:settings.fields')}>
          {personDisplay === 'cards' && <SwitchSetting name="showsPortraits" />}
          {BOX_FIELDS.map((field) => (
            <SwitchRow
              key={field}
              title={t(`chartEditor:choices.fields.${field}`)}
              value={settings.fields.includes(field)}
              onChange={() => setSettings({ fields: xor(settings.fields, [field]) })}
            />
          ))}
        </Section>
      )}
      {Object.keys(settings.nudges).length > 0 && (
        <Button
          variant="secondary"
          label={t('chartEditor:resetNudges')}
          onPress={() => setSettings({ nudges: undefined })}
        />
      )}
    </>
  );
}
