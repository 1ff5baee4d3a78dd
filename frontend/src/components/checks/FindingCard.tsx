import type { DescribedFinding } from '@kinbough/core/plausibility/describe-finding';
import { createDismissEdit, createReopenEdit } from '@kinbough/core/plausibility/dismissals';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { styled } from 'styled-components/native';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { cardStyles, Column, Divider, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useCommitEdit } from '@/hooks/use-commit-edit';
import { useCanEdit, useTree } from '@/hooks/use-tree';
import { useAppNavigation } from '@/navigation/routes';
import { SPACING } from '@/theme/theme';

interface FindingCardProps {
  finding: DescribedFinding;
  isDismissed?: boolean;
  /** The person whose page shows the card, and who therefore needs no link. */
  currentPersonId?: string;
}

const SEVERITY_STYLES = {
  impossible: { icon: 'alert-circle-outline', color: 'danger' },
  unlikely: { icon: 'warning-outline', color: 'warning' },
} as const;

/** A loop can involve hundreds of people. */
const MAX_PERSON_LINKS = 6;

const Frame = styled.View`
  ${cardStyles}
`;

const styles = StyleSheet.create({
  summary: { padding: SPACING.lg },
  action: { justifyContent: 'flex-start', maxWidth: '100%' },
});

function FindingSummary({
  finding,
  isLink,
}: {
  finding: DescribedFinding;
  isLink?: boolean;
}): ReactElement {
  const { icon, color } = SEVERITY_STYLES[finding.severity];
  return (
    <Row style={styles.summary}>
      <Column $fill $gap="xs">
        <Row $gap="xs">
          <Icon name={icon} size={18} color={color} />
          <Text variant="strongLabel" color={color}>
            {finding.severityLabel}
          </Text>
        </Row>
        <Text variant="heading">{finding.title}</Text>
        <Text color="secondary">{finding.message}</Text>
        {finding.values.length > 0 && (
          <Text variant="label" color="muted">
            {finding.values.join('\n')}
          </Text>
        )}
      </Column>
      {isLink && <Icon name="chevron-forward" size={20} color="muted" />}
    </Row>
  );
}

export function FindingCard({
  finding,
  isDismissed,
  currentPersonId,
}: FindingCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const tree = useTree();
  const canEdit = useCanEdit();
  const commitEdit = useCommitEdit();
  const [subject, ...others] = finding.personIds.map((id, index) => ({
    id,
    name: finding.names[index],
  }));
  const linkedPersons = others
    .filter(({ id }) => id !== currentPersonId)
    .slice(0, MAX_PERSON_LINKS);
  const createEdit = isDismissed ? createReopenEdit : createDismissEdit;
  const openPerson = (personId: string): void =>
    navigation.push('Person', { treeId: tree.id, personId });
  const openSubject = (): void => {
    if (subject) openPerson(subject.id);
    else navigation.navigate('FamilyEditor', { treeId: tree.id, familyId: finding.ownerId });
  };
  const canOpenSubject = subject ? subject.id !== currentPersonId : canEdit;

  return (
    <Frame>
      {canOpenSubject ? (
        <Touchable onPress={openSubject}>
          <FindingSummary finding={finding} isLink />
        </Touchable>
      ) : (
        <FindingSummary finding={finding} />
      )}
      {(canEdit || linkedPersons.length > 0) && <Divider />}
      <Row $gap="none" $wrap>
        {linkedPersons.map(({ id, name }) => (
          <Button
            key={id}
            isPill
            variant="link"
            icon="person-outline"
            label={name}
            style={styles.action}
            onPress={() => openPerson(id)}
          />
        ))}
        {canEdit && (
          <Button
            isPill
            variant="link"
            style={styles.action}
            icon={isDismissed ? 'eye-outline' : 'checkmark-outline'}
            label={t(isDismissed ? 'checks:reopen' : 'checks:dismiss')}
            onPress={() =>
              void commitEdit(createEdit(finding, subject?.name ?? t('model:unnamed')))
            }
          />
        )}
      </Row>
    </Frame>
  );
}
