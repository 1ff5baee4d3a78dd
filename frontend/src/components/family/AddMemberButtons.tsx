import type { MemberRole } from '@kinbough/core/editing/family-edit';
import { getMemberIds } from '@kinbough/core/model/family';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PersonPicker } from '@/components/people/PersonPicker';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { useFamilyForm } from './use-family-form';

/** Adds a new or an existing person to the family. */
export function AddMemberButtons({ role }: { role: MemberRole }): ReactElement {
  const { t } = useTranslation();
  const { family, startNewMember, addExistingMember } = useFamilyForm();
  const [isPicking, setIsPicking] = useState(false);
  const kind = role === 'child' ? 'child' : 'partner';
  return (
    <>
      <ButtonRow>
        <Button
          variant="secondary"
          icon="add"
          label={t(`family:new.${kind}`)}
          onPress={() => startNewMember(role)}
        />
        <Button
          variant="secondary"
          icon="search-outline"
          label={t(`family:link.${kind}`)}
          onPress={() => setIsPicking(true)}
        />
      </ButtonRow>
      <PersonPicker
        title={t(`family:link.${kind}`)}
        excludedIds={getMemberIds(family)}
        isOpen={isPicking}
        onClose={() => setIsPicking(false)}
        onPick={(person) => addExistingMember(role, person)}
      />
    </>
  );
}
