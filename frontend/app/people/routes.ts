import type { Feature } from '@/navigation/routes';
import { PeopleScreen } from './people';

export const peopleFeature: Feature = { screens: {}, tabs: { People: () => PeopleScreen } };
