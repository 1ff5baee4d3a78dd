import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { Column, Row } from '@/components/ui/layout';
import { useIsTextLarge } from '@/hooks/use-is-text-large';

/** Puts fields side by side in equal widths, or beneath each other when the user's text is large. */
export function FieldRow({ children }: PropsWithChildren): ReactElement {
  if (useIsTextLarge()) return <Column>{children}</Column>;
  return (
    <Row $align="flex-start">
      {Children.map(
        children,
        (child) =>
          child && (
            <Column $fill $gap="none">
              {child}
            </Column>
          ),
      )}
    </Row>
  );
}
