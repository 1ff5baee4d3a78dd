import kinship from './kinship.json';
import narrative from './narrative.json';

export const es = {
  kinship,
  narrative,
};
