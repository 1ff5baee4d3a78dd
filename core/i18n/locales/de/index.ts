import kinship from './kinship.json';
import narrative from './narrative.json';

export const de = {
  kinship,
  narrative,
};
