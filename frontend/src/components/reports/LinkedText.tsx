import type { Cell, RowLink } from '@kinbough/core/reports/document';
import { getRowLink } from '@kinbough/core/reports/viewing';
import type { PropsWithChildren, ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Touchable } from '@/components/ui/Touchable';

interface LinkedTextProps extends PropsWithChildren {
  text: Cell;
  style: StyleProp<ViewStyle>;
  onOpenLink?: (link: RowLink) => void;
}

/** Makes a block one target for the persons that `text` names, because a name alone is too small for a thumb. */
export function LinkedText({ text, style, onOpenLink, children }: LinkedTextProps): ReactElement {
  const link = getRowLink({ cells: [text] });
  if (!link || !onOpenLink) return <View style={style}>{children}</View>;
  return (
    <Touchable role="link" style={style} onPress={() => onOpenLink(link)}>
      {children}
    </Touchable>
  );
}
