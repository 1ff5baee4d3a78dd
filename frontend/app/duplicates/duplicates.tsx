import { MERGEABLE_KINDS, type MergeableKind } from '@kinbough/core/matching/find-duplicates';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DuplicateList } from '@/components/duplicates/DuplicateList';
import { CONTENT_COLUMN_STYLE } from '@/components/screen/content-style';
import { Screen } from '@/components/screen/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SPACING } from '@/theme/theme';

export function DuplicatesScreen(): ReactElement {
  const { t } = useTranslation();
  const [kind, setKind] = useState<MergeableKind>('person');
  const choices = MERGEABLE_KINDS.map((value) => ({
    value,
    label: t(`duplicates:kinds.${value}`),
  }));
  return (
    <Screen title={t('duplicates:title')} helpKey="duplicates:help">
      <View style={[CONTENT_COLUMN_STYLE, { paddingTop: SPACING.lg }]}>
        <SegmentedControl
          label={t('duplicates:kindLabel')}
          choices={choices}
          value={kind}
          onChange={setKind}
        />
      </View>
      <DuplicateList key={kind} kind={kind} />
    </Screen>
  );
}
