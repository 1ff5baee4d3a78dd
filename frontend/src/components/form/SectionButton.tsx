import type { ReactElement } from 'react';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { SPACING } from '@/theme/theme';

/** A link beside a section heading. It keeps its full touch height without making the heading taller. */
export function SectionButton(props: ButtonProps): ReactElement {
  return (
    <Button
      {...props}
      isPill
      variant="link"
      style={{ margin: -SPACING.sm, paddingHorizontal: SPACING.sm, gap: SPACING.xs }}
    />
  );
}
