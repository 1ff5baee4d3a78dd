import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { Column, Row } from './layout';
import { Text } from './Text';

interface SectionProps extends PropsWithChildren {
  title: string;
  /** Headings are gold in forms and muted elsewhere. */
  isForm?: boolean;
  action?: ReactNode;
}

export function Section({ title, isForm, action, children }: SectionProps): ReactElement {
  return (
    <Column $gap={isForm ? 'md' : 'sm'}>
      <Row>
        <Text
          role="heading"
          variant="section"
          color={isForm ? 'accent' : 'muted'}
          style={{ flex: 1 }}
        >
          {title}
        </Text>
        {action}
      </Row>
      {children}
    </Column>
  );
}
