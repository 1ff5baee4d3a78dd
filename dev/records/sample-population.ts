import { getFactYear, Population, type StandInPerson } from './population';

export const ARTHUR_ID = 'KWAL-912';
export const NORA_ID = 'KWQU-916';

const WHITBY = 'Whitby, Yorkshire, England';
const YORK = 'York, Yorkshire, England';
const NAMESAKE_COUNT = 30;

const GIVEN_NAMES = {
  Male: 'Edmund Walter Henry George Joseph Robert Isaac Francis Matthew Ralph Peter'.split(' '),
  Female: 'Edith Harriet Alice Martha Jane Dorothy Frances Agnes Ruth Sarah Grace'.split(' '),
};
const SURNAME_STEMS =
  'Ash Brad Cold Dun Fair Gold Hart Kirk Lang Mar Nor Pick Raw Stan Thorn Wake Yar'.split(' ');
const SURNAME_ENDINGS = 'by croft ford ham ley low ridge shaw stead ton well wick worth'.split(' ');
const TOWNS = 'Whitby Pickering Malton Helmsley Thirsk Ripon Beverley'.split(' ');

function pickItem(items: string[], seed: number): string {
  return items[seed % items.length];
}

function formatFormalDate(year: number, seed: number): string {
  const [month, day] = [12, 28].map((limit) => String(1 + ((seed * 5) % limit)).padStart(2, '0'));
  return `+${year}-${month}-${day}`;
}

function getTown(seed: number): string {
  return `${pickItem(TOWNS, seed)}, Yorkshire, England`;
}

/** Adds a person whose other details derive from the population's size, so every run invents the same. */
function generatePerson(
  population: Population,
  birthYear: number,
  details: Pick<StandInPerson, 'gender'> & Partial<StandInPerson>,
): StandInPerson {
  const seed = population.persons.size;
  return population.addPerson({
    id: `LZ${String(seed).padStart(5, '0').replace(/^../, '$&-')}`,
    given: pickItem(GIVEN_NAMES[details.gender], seed),
    surname: pickItem(SURNAME_STEMS, seed) + pickItem(SURNAME_ENDINGS, seed),
    facts: [
      ['Birth', formatFormalDate(birthYear, seed), getTown(seed)],
      ['Death', formatFormalDate(birthYear + 55 + (seed % 29), seed + 3), getTown(seed + 2)],
    ],
    ...details,
  });
}

/** Gives `child` every ancestor for `fullCount` generations, and the paternal line up to `paternalCount`. */
export function generateAncestors(
  population: Population,
  child: StandInPerson,
  fullCount: number,
  paternalCount = fullCount,
): void {
  if (fullCount <= 0 && paternalCount <= 0) return;
  const seed = population.persons.size;
  const year = getFactYear(child, 'Birth') ?? 1900;
  const { surname } = child;
  const father = generatePerson(population, year - 27 - (seed % 9), { gender: 'Male', surname });
  const mother = generatePerson(population, year - 23 - (seed % 7), { gender: 'Female' });
  Object.assign(child, { fatherId: father.id, motherId: mother.id });
  population.couples.push({
    husbandId: father.id,
    wifeId: mother.id,
    facts: [['Marriage', formatFormalDate(year - 2, seed), getTown(seed)]],
  });
  generateAncestors(population, father, fullCount - 1, paternalCount - 1);
  generateAncestors(population, mother, fullCount - 1);
}

/** Holds Arthur Alder and Nora Quinlan of the app's sample family, their ancestors, and namesakes. */
export function createSamplePopulation(): Population {
  const population = new Population();
  const arthur = population.addPerson({
    id: ARTHUR_ID,
    given: 'Arthur',
    surname: 'Alder',
    gender: 'Male',
    facts: [
      ['Birth', '+1912-09-09', WHITBY],
      ['Christening', '+1912-10-06', WHITBY],
      ['MilitaryService', '+1940/+1945', undefined, 'Royal Navy'],
      ['Death', '+1988-03-04', YORK],
      ['Burial', '+1988-03-10', WHITBY],
    ],
    sources: [
      {
        title: 'Whitby parish register, 1912',
        citation: '<i>Whitby parish register</i>, baptisms of 1912, entry 214',
      },
    ],
    hintTitles: ['Census of England and Wales, 1921', 'Register of Seamen, 1918–1941'],
  });
  const nora = population.addPerson({
    id: NORA_ID,
    given: 'Nora',
    surname: 'Quinlan',
    gender: 'Female',
    facts: [
      ['Birth', 'A+1916', 'Cork, Ireland'],
      ['Death', '+2004-10-28', YORK],
    ],
  });
  population.couples.push({
    husbandId: ARTHUR_ID,
    wifeId: NORA_ID,
    facts: [['Marriage', '+1939-06-10', WHITBY]],
  });
  generateAncestors(population, arthur, 4, 12);
  generateAncestors(population, nora, 2);
  for (let index = 0; index < NAMESAKE_COUNT; index++)
    generatePerson(population, 1850 + 3 * index, {
      gender: 'Male',
      given: 'Arthur',
      surname: 'Alder',
    });
  return population;
}
