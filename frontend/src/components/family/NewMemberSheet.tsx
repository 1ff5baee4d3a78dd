import { getBirthName } from '@kinbough/core/model/names';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '@/components/overlays/Sheet';
import { BasicPersonFields } from '@/components/person/BasicPersonFields';
import { Button } from '@/components/ui/Button';
import { useFamilyForm } from './use-family-form';

/** The short form for the Family editor's `pendingMember`. Closing it keeps what was typed. */
export function NewMemberSheet(): ReactElement | null {
  const { t } = useTranslation();
  const { family, persons, pendingMember, finishNewMember } = useFamilyForm();
  if (!pendingMember) return null;
  const isChild = pendingMember.role === 'child';
  const parent = isChild ? persons.get(family.partner1Id ?? family.partner2Id ?? '') : undefined;
  return (
    <Sheet
      isOpen
      title={t(isChild ? 'family:new.child' : 'family:new.partner')}
      footer={<Button label={t('common:done')} onPress={finishNewMember} />}
      onClose={finishNewMember}
    >
      <BasicPersonFields
        isShort
        personName="pendingMember.person"
        suggestedSurname={parent && getBirthName(parent)}
      />
    </Sheet>
  );
}
