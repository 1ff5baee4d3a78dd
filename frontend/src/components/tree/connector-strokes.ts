import type { ConnectorKind } from '@kinbough/core/explorer/connectors';
import type { ColorName } from '@/theme/theme';

/** In drawing order. */
export const CONNECTOR_STROKES: { kind: ConnectorKind; color: ColorName; dashes?: string }[] = [
  { kind: 'nonBirth', color: 'connector', dashes: '5 5' },
  { kind: 'birth', color: 'connector' },
  { kind: 'partners', color: 'accent', dashes: '4 2' },
];
