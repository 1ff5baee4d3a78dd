import { COLLABORATOR_ROLES, type CollaboratorRole } from '@kinbough/core/protocol/sharing';
import type { Role } from '@kinbough/core/store/tree-rows';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ChoiceProps } from '@/components/ui/choice';
import { ChoiceTiles } from '@/components/ui/ChoiceTiles';
import type { IconName } from '@/components/ui/Icon';
import type { ColorName } from '@/theme/theme';

export const ROLE_ICONS: Record<Role, { name: IconName; color: ColorName }> = {
  owner: { name: 'ribbon-outline', color: 'accent' },
  editor: { name: 'create-outline', color: 'success' },
  viewer: { name: 'eye-outline', color: 'info' },
};

export function RoleTiles(
  props: Pick<ChoiceProps<CollaboratorRole>, 'value' | 'onChange'>,
): ReactElement {
  const { t } = useTranslation();
  return (
    <ChoiceTiles
      {...props}
      label={t('sharing:role')}
      choices={COLLABORATOR_ROLES.map((role) => ({
        value: role,
        icon: ROLE_ICONS[role].name,
        label: t(`sharing:roles.${role}`),
        detail: t(`sharing:roleDetails.${role}`),
      }))}
    />
  );
}
