import type { Feature } from '@/navigation/routes';
import { TreeScreen } from './tree';

export const treeFeature: Feature = { screens: {}, tabs: { Tree: () => TreeScreen } };
