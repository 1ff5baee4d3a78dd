import { PARTNER_SLOTS, RELATION_FIELDS } from '@kinbough/core/editing/family-members';
import { moveItem } from '@kinbough/core/editing/move-item';
import { stampChildOrder } from '@kinbough/core/editing/reorder-children';
import { getDisplayName } from '@kinbough/core/model/names';
import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { ItemAnnotationFields } from '@/components/form/AnnotationFields';
import { Sheet } from '@/components/overlays/Sheet';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/hooks/use-locale';
import { RelationField } from './RelationField';
import { useFamilyForm } from './use-family-form';

/** A child's relation to each parent, position among the siblings, and the link's sources. */
export function ChildLinkSheet({
  childId,
  onClose,
}: {
  childId?: string;
  onClose: () => void;
}): ReactElement | null {
  const { t } = useLocale();
  const { setFieldValue } = useFormikContext();
  const { family, persons, removeMember } = useFamilyForm();
  const index = family.children.findIndex((link) => link.childId === childId);
  if (!childId || index === -1) return null;
  const name = `family.children.${index}`;
  const child = persons.get(childId);
  const count = family.children.length;
  const moveTo = (toIndex: number): void =>
    void setFieldValue(
      'family.children',
      stampChildOrder(moveItem(family.children, index, toIndex)),
    );
  const removeChild = (): void => {
    onClose();
    removeMember(childId);
  };
  return (
    <Sheet
      isOpen
      title={child ? getDisplayName(child, t) : t('model:unnamed')}
      footer={<Button label={t('common:done')} onPress={onClose} />}
      onClose={onClose}
    >
      {PARTNER_SLOTS.map((slot) => {
        const parent = persons.get(family[slot] ?? '');
        return (
          parent && (
            <RelationField
              key={slot}
              name={`${name}.${RELATION_FIELDS[slot]}`}
              label={t('family:relationTo', { name: getDisplayName(parent, t) })}
            />
          )
        );
      })}
      {count > 1 && (
        <>
          <Text aria-live="polite" variant="label" color="secondary">
            {t('family:position', { position: index + 1, total: count })}
          </Text>
          <ButtonRow>
            <Button
              variant="neutral"
              icon="arrow-up"
              label={t('common:moveUp')}
              disabled={index === 0}
              onPress={() => moveTo(index - 1)}
            />
            <Button
              variant="neutral"
              icon="arrow-down"
              label={t('common:moveDown')}
              disabled={index === count - 1}
              onPress={() => moveTo(index + 1)}
            />
          </ButtonRow>
        </>
      )}
      <ItemAnnotationFields name={name} />
      <Button
        variant="danger"
        icon="unlink-outline"
        label={t('family:removeChild')}
        onPress={removeChild}
      />
    </Sheet>
  );
}
