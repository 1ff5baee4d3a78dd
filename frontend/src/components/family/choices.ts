import type { Translate } from '@kinbough/core/i18n/locale';
import {
  CHILD_RELATIONS,
  FAMILY_TYPES,
  type ChildRelation,
  type FamilyType,
} from '@kinbough/core/model/family';
import type { Choice } from '@/components/ui/choice';
import type { IconName } from '@/components/ui/Icon';

const FAMILY_TYPE_ICONS: Record<FamilyType, IconName> = {
  married: 'infinite-outline',
  partners: 'heart-outline',
  unknown: 'help-outline',
};

export function getFamilyTypeChoices(t: Translate): Choice<FamilyType>[] {
  return FAMILY_TYPES.map((value) => ({
    value,
    label: t(`model:familyType.${value}`),
    icon: FAMILY_TYPE_ICONS[value],
  }));
}

export function getRelationChoices(t: Translate): Choice<ChildRelation>[] {
  return CHILD_RELATIONS.map((value) => ({ value, label: t(`model:relation.${value}`) }));
}
