import { RECORD_ROLES, type RecordType, type Role } from '@kinbough/core/household/roles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet, type SheetControl } from '@/components/overlays/Sheet';
import { ChoiceTiles } from '@/components/ui/ChoiceTiles';

interface RoleSheetProps extends SheetControl {
  recordType: RecordType;
  value?: Role;
  onChange: (role: Role) => void;
}

export function RoleSheet({
  recordType,
  value,
  onChange,
  ...control
}: RoleSheetProps): ReactElement {
  const { t } = useTranslation();
  const title = t('household:row.role', { context: recordType });
  return (
    <Sheet title={title} {...control}>
      <ChoiceTiles<Role>
        isLabelHidden
        label={title}
        columnCount={2}
        choices={RECORD_ROLES[recordType].map((role) => ({
          value: role,
          label: t(`intake:role.${role}`),
        }))}
        value={value}
        onChange={(role) => {
          control.onClose();
          onChange(role);
        }}
      />
    </Sheet>
  );
}
