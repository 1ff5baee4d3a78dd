import { PARTNER_SLOTS } from '@kinbough/core/editing/family-members';
import { getDisplayName } from '@kinbough/core/model/names';
import type { ReactElement } from 'react';
import { FormChoiceTiles } from '@/components/form/fields';
import { IconButton } from '@/components/ui/IconButton';
import { Column } from '@/components/ui/layout';
import { Section } from '@/components/ui/Section';
import { useLocale } from '@/hooks/use-locale';
import { AddMemberButtons } from './AddMemberButtons';
import { getFamilyTypeChoices } from './choices';
import { MemberCard } from './MemberCard';
import { useFamilyForm } from './use-family-form';

/** A family's two partners, of any sex, and the type of their partnership. */
export function PartnersField(): ReactElement {
  const { t } = useLocale();
  const { family, persons, removeMember } = useFamilyForm();
  return (
    <Section isForm title={t('family:partners')}>
      <Column $gap="sm">
        {PARTNER_SLOTS.map((slot) => {
          const partner = persons.get(family[slot] ?? '');
          if (!partner) return <AddMemberButtons key={slot} role={slot} />;
          return (
            <MemberCard key={slot} person={partner}>
              <IconButton
                icon="close-circle-outline"
                color="muted"
                label={t('family:removeMember', { name: getDisplayName(partner, t) })}
                onPress={() => removeMember(partner.id)}
              />
            </MemberCard>
          );
        })}
      </Column>
      <FormChoiceTiles
        isLabelHidden
        name="family.type"
        label={t('family:type')}
        choices={getFamilyTypeChoices(t)}
      />
    </Section>
  );
}
