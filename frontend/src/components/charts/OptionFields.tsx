import type { ChartFacts, ChartOptionKey, Globe } from '@kinbough/core/charts/chart';
import { hasOption } from '@kinbough/core/charts/settings';
import { GLOBE_RADIUS, moveGlobeView } from '@kinbough/core/charts/types/maps/globe-view';
import { PARENT_LINES } from '@kinbough/core/graph/parent-line';
import { SEXES } from '@kinbough/core/model/person';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PersonField } from '@/components/people/PersonField';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/layout';
import { Stepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import { MoveButtons } from './MoveButtons';
import { PeriodField } from './PeriodField';
import {
  ChoiceSetting,
  CountSetting,
  SwitchSetting,
  TextSetting,
  useChartForm,
} from './setting-fields';

const MAX_GENERATIONS = 10;

const CHOICES = {
  line: PARENT_LINES,
  generationsPerSheet: ['auto', 4, 5, 'all'],
  sweep: [180, 270, 360],
  scope: ['ancestors', 'descendants', 'family', 'person', 'everyone'],
  namePart: ['surname', 'given'],
  nameDisplay: ['bars', 'cloud'],
  sex: ['all', ...SEXES],
  eventKind: ['all', 'births', 'marriages', 'deaths', 'residences'],
  arcs: ['lives', 'generations', 'none'],
  measure: ['births', 'marriages', 'deaths', 'surname', 'lifespan'],
  mapDisplay: ['circles', 'countries'],
} as const;

function GlobeViewField({ globe }: { globe: Globe }): ReactElement {
  const { t } = useTranslation();
  const { settings, setSettings } = useChartForm();
  return (
    <Column $gap="xs">
      <Text variant="label" color="secondary">
        {t('chartEditor:settings.globeView')}
      </Text>
      <MoveButtons
        isResizable
        step={GLOBE_RADIUS / 3}
        onAdjust={({ dx, dy, factor }) =>
          setSettings({
            globeView: moveGlobeView(settings.globeView ?? globe.view, dx, dy, factor),
          })
        }
      />
      {settings.globeView && (
        <Button
          variant="secondary"
          label={t('chartEditor:resetGlobe')}
          onPress={() => setSettings({ globeView: undefined })}
        />
      )}
    </Column>
  );
}

function OptionField({ name, facts }: { name: ChartOptionKey; facts?: ChartFacts }): ReactNode {
  const { t } = useTranslation();
  const { doc, changeDoc, settings, setSettings } = useChartForm();
  switch (name) {
    case 'rootPersonId':
      return (
        <PersonField
          label={t('chartEditor:settings.rootPersonId')}
          personId={doc.rootPersonId}
          onChange={(rootPersonId) => changeDoc((current) => ({ ...current, rootPersonId }))}
        />
      );
    case 'otherPersonId':
    case 'partnerId':
      return (
        <PersonField
          label={t(`chartEditor:settings.${name}`)}
          personId={settings[name]}
          onChange={(personId) => setSettings({ [name]: personId })}
          onClear={name === 'partnerId' ? () => setSettings({ partnerId: undefined }) : undefined}
        />
      );
    case 'generations':
      return (
        <Stepper
          label={t(
            hasOption(doc, 'descendantGenerations')
              ? 'chartEditor:settings.ancestorGenerations'
              : 'chartEditor:settings.generations',
          )}
          min={1}
          max={MAX_GENERATIONS}
          value={doc.generations}
          onChange={(generations) => changeDoc((current) => ({ ...current, generations }))}
        />
      );
    case 'descendantGenerations':
      return <CountSetting name={name} max={MAX_GENERATIONS} defaultValue={doc.generations} />;
    case 'routeCount':
      return <CountSetting name={name} max={50} />;
    case 'nameCount':
      return <CountSetting name={name} max={150} step={10} />;
    case 'surname':
      return <TextSetting name={name} placeholder={t('chartEditor:commonestSurname')} />;
    case 'period':
      return (
        facts?.yearRange &&
        facts.yearRange[0] < facts.yearRange[1] && <PeriodField yearRange={facts.yearRange} />
      );
    case 'globeView':
      return facts?.globe && <GlobeViewField globe={facts.globe} />;
    case 'showsSiblings':
    case 'showsAuntsAndUncles':
    case 'showsEmptySlots':
    case 'showsHistory':
    case 'showsOutliers':
    case 'expandsRepeats':
    case 'groupsSpellings':
      return <SwitchSetting name={name} />;
    default:
      return <ChoiceSetting name={name} values={CHOICES[name]} />;
  }
}

/** Shows a control for each of `names` that has an effect on the edited chart. */
export function OptionFields({
  names,
  facts,
}: {
  names: ChartOptionKey[];
  facts?: ChartFacts;
}): ReactElement[] {
  const { doc } = useChartForm();
  return names
    .filter((name) => hasOption(doc, name))
    .map((name) => <OptionField key={name} name={name} facts={facts} />);
}
