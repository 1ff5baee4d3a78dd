import { COMMON_ROLES, type RecordType, type Role } from '@kinbough/core/household/roles';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/layout';
import { Section } from '@/components/ui/Section';
import { RoleSheet } from './RoleSheet';

interface AddRowButtonsProps {
  recordType: RecordType;
  onAdd: (role: Role) => void;
}

export function AddRowButtons({ recordType, onAdd }: AddRowButtonsProps): ReactElement {
  const { t } = useTranslation();
  const [isPickingRole, setIsPickingRole] = useState(false);
  return (
    <Section isForm title={t('household:add.title')}>
      <Row $wrap $gap="sm" role="group" aria-label={t('household:add.title')}>
        {COMMON_ROLES[recordType].map((role) => (
          <Button
            key={role}
            isPill
            variant="secondary"
            icon="add"
            label={t(`intake:role.${role}`)}
            onPress={() => onAdd(role)}
          />
        ))}
        <Button
          isPill
          variant="secondary"
          icon="add"
          label={t('household:add.other')}
          onPress={() => setIsPickingRole(true)}
        />
      </Row>
      <RoleSheet
        recordType={recordType}
        isOpen={isPickingRole}
        onClose={() => setIsPickingRole(false)}
        onChange={onAdd}
      />
    </Section>
  );
}
