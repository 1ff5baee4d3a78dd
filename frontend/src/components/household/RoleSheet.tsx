import { RECORD_ROLES, type RecordType, type Role } from '@kinbough/core/household/roles';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Sheet, type SheetControl } from '@/components/overlays/Sheet';
import { ChoiceTiles } from '@/components/ui/ChoiceTiles';
import { useIsTextLarge } from '@/hooks/use-is-text-large';

interface RoleSheetProps extends SheetControl {
  recordType: RecordType;
  value?: Role;
  onChange: (role: Role) => void;
}

/** Calls `onChange` once the sheet has closed, because a closing sheet takes the focus from a new row. */
export function RoleSheet({
  recordType,
  value,
  onChange,
  ...control
}: RoleSheetProps): ReactElement {
  const { t } = useTranslation();
  const isTextLarge = useIsTextLarge();
  const title = t('household:row.role', { context: recordType });
  const pendingRole = useRef<Role>(undefined);
  const reportPendingRole = (): void => {
    const role = pendingRole.current;
    pendingRole.current = undefined;
    if (role) onChange(role);
  };
  return (
    <Sheet title={title} {...control} onDismiss={reportPendingRole}>
      <ChoiceTiles<Role>
        isLabelHidden
        label={title}
        columnCount={isTextLarge ? 1 : 2}
        choices={RECORD_ROLES[recordType].map((role) => ({
          value: role,
          label: t(`intake:role.${role}`),
        }))}
        value={value}
        onChange={(role) => {
          control.onClose();
          pendingRole.current = role;
          // Android has no dismissal event.
          if (Platform.OS === 'android') reportPendingRole();
        }}
      />
    </Sheet>
  );
}
