import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { Column, Row } from '@/components/ui/layout';

const MAX_SIDE_BY_SIDE_FONT_SCALE = 1.3;

/** Puts fields side by side in equal widths, or beneath each other when the user's text is large. */
export function FieldRow({ children }: PropsWithChildren): ReactElement {
  const { fontScale } = useWindowDimensions();
  if (fontScale > MAX_SIDE_BY_SIDE_FONT_SCALE) return <Column>{children}</Column>;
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
