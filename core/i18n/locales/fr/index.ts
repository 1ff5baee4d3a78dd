import kinship from './kinship.json';
import narrative from './narrative.json';

export const fr = {
  kinship,
  narrative,
};
