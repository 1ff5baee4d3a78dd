import type { ChartElement } from '@kinbough/core/charts/chart';
import {
  changeItem,
  isMovable,
  removeItem,
  resetNudge,
  type Adjustment,
} from '@kinbough/core/charts/edit-chart';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PersonRow } from '@/components/people/PersonRow';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/layout';
import { TextField } from '@/components/ui/TextField';
import { useRecord } from '@/hooks/use-record';
import { useTree } from '@/hooks/use-tree';
import { useAppNavigation } from '@/navigation/routes';
import { MoveButtons } from '../MoveButtons';
import { useChartForm } from '../setting-fields';

interface SelectionPanelProps {
  selection: ChartElement;
  onAdjust: (adjustment: Adjustment) => void;
  onClose: () => void;
}

/** One tap on an arrow moves the selection by this fraction of its width. */
const MOVE_STEP = 0.1;

function SelectedPerson({ personId }: { personId: string }): ReactElement | null {
  const navigation = useAppNavigation();
  const treeId = useTree().id;
  const person = useRecord('person', personId).data;
  return person ? (
    <PersonRow
      person={person}
      onPress={() => navigation.navigate('Person', { treeId, personId })}
    />
  ) : null;
}

export function SelectionPanel({
  selection: { target, width },
  onAdjust,
  onClose,
}: SelectionPanelProps): ReactElement {
  const { t } = useTranslation();
  const { doc, changeDoc, settings } = useChartForm();
  const item =
    target?.kind === 'item' ? doc.items?.find(({ id }) => id === target.itemId) : undefined;
  const boxKey = target?.kind === 'person' ? target.boxKey : undefined;
  return (
    <>
      {target?.kind === 'person' && <SelectedPerson personId={target.personId} />}
      {item?.text !== undefined && (
        <TextField
          multiline
          isLabelHidden
          selectTextOnFocus
          label={t('chartEditor:insert.textItem')}
          value={item.text}
          onChangeText={(text) =>
            changeDoc((current) => changeItem(current, item.id, { text }), item.id)
          }
        />
      )}
      {isMovable(target) && (
        <MoveButtons
          step={width * MOVE_STEP}
          isResizable={item !== undefined}
          onAdjust={onAdjust}
        />
      )}
      <Row $gap="sm" $wrap style={{ justifyContent: 'flex-end' }}>
        {boxKey !== undefined && boxKey in settings.nudges && (
          <Button
            isPill
            variant="secondary"
            label={t('chartEditor:resetNudge')}
            onPress={() => changeDoc((current) => resetNudge(current, boxKey))}
          />
        )}
        {item && (
          <Button
            isPill
            variant="danger"
            label={t('chartEditor:insert.remove')}
            onPress={() => changeDoc((current) => removeItem(current, item.id))}
          />
        )}
        <Button isPill variant="neutral" label={t('common:done')} onPress={onClose} />
      </Row>
    </>
  );
}
