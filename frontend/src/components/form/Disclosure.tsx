import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { styled } from 'styled-components/native';
import { Icon } from '@/components/ui/Icon';
import { Column } from '@/components/ui/layout';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { SPACING } from '@/theme/theme';

interface DisclosureProps
  extends PropsWithChildren, Pick<ListRowProps, 'title' | 'detail' | 'icon' | 'iconColor'> {
  isInitiallyOpen?: boolean;
  /** Keeps the content visible, such as while it holds an invalid field. */
  isForcedOpen?: boolean;
}

/** Marks fields as belonging to the row or heading above them. */
export const NestedFields = styled.View`
  gap: ${SPACING.md}px;
  padding-left: ${SPACING.md}px;
  margin-bottom: ${SPACING.sm}px;
  border-left-width: 2px;
  border-left-color: ${({ theme }) => theme.colors.gold};
`;

/** A row that shows or hides a group of fields. */
export function Disclosure({
  isInitiallyOpen = false,
  isForcedOpen,
  children,
  ...rowProps
}: DisclosureProps): ReactElement {
  const [isOpen, setIsOpen] = useState(isInitiallyOpen);
  if (isForcedOpen && !isOpen) setIsOpen(true);
  return (
    <Column>
      <ListRow
        {...rowProps}
        aria-expanded={isOpen}
        trailing={<Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={20} color="muted" />}
        onPress={() => setIsOpen(!isOpen)}
      />
      {isOpen && <NestedFields>{children}</NestedFields>}
    </Column>
  );
}
