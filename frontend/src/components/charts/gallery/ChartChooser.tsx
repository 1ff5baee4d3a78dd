import { createChartDoc, getChartDefinition } from '@kinbough/core/charts/catalogue';
import { storeDraft } from '@kinbough/core/charts/chart-storage';
import { hasOption } from '@kinbough/core/charts/settings';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '@/components/overlays/Sheet';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useHomePerson } from '@/hooks/use-record';
import { useTree } from '@/hooks/use-tree';
import { useAppNavigation } from '@/navigation/routes';
import { showError } from '@/services/errors';
import { OptionFields } from '../OptionFields';
import { EditedChartContext } from '../setting-fields';

/** Asks for what a new chart of `type` needs, then opens it in the editor. */
export function ChartChooser({
  type,
  onClose,
}: {
  type: string;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const tree = useTree();
  const navigation = useAppNavigation();
  const homePersonId = useHomePerson().data?.id;
  const [chosenDoc, changeDoc] = useState(() =>
    createChartDoc(type, { id: tree.ids.createUuid() }),
  );
  const doc = { ...chosenDoc, rootPersonId: chosenDoc.rootPersonId ?? homePersonId };
  const isComplete =
    doc.rootPersonId !== undefined &&
    (!hasOption(doc, 'otherPersonId') || doc.layout.otherPersonId !== undefined);

  const openEditor = async (): Promise<void> => {
    await storeDraft(tree, { doc, status: 'new' });
    onClose();
    navigation.navigate('ChartEditor', { treeId: tree.id, chartId: doc.id });
  };

  return (
    <Sheet
      isOpen
      title={t(`charts:type.${type}`)}
      onClose={onClose}
      footer={
        <Button
          label={t('chartEditor:gallery.create')}
          disabled={!isComplete}
          onPress={() => openEditor().catch(showError)}
        />
      }
    >
      <Text color="secondary">{t(`chartEditor:gallery.description.${type}`)}</Text>
      <EditedChartContext value={{ doc, changeDoc: (getNextDoc) => changeDoc(getNextDoc) }}>
        <OptionFields names={getChartDefinition(type).requiredOptions} />
      </EditedChartContext>
    </Sheet>
  );
}
