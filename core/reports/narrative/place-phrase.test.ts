import { expect, it } from 'vitest';
import { createLocale } from '../../i18n/locale';
import { PlaceWriter } from './place-phrase';
import { SentenceWriter } from './sentence-writer';

it.each([
  ['en', 'United States', 'in the United States'],
  ['en', '12 High Street, York', 'at 12 High Street, York'],
  ['en', 'At sea', 'at sea'],
  ['fr', 'Le Havre, France', 'au Havre (France)'],
  ['fr', 'France', 'en France'],
  ['fr', 'Canada', 'au Canada'],
  ['fr', 'Texas, USA', 'au Texas (USA)'],
  ['fr', 'Bourgogne, France', 'en Bourgogne (France)'],
  ['fr', 'New York', 'à New York'],
  ['fr', 'Indiana, Pennsylvania', 'à Indiana (Pennsylvania)'],
  ['pt', 'Texas, USA', 'no Texas (USA)'],
  ['de', 'Pfalz, Deutschland', 'in der Pfalz (Deutschland)'],
  ['it', 'Toscana, Italia', 'in Toscana (Italia)'],
  ['pt', 'Brasil', 'no Brasil'],
  ['pt', 'Porto, Portugal', 'no Porto (Portugal)'],
  ['de', 'Niederlande', 'in den Niederlanden'],
  ['it', 'Ancona', 'ad Ancona'],
  ['it', 'Stati Uniti', 'negli Stati Uniti'],
  ['fr', 'États-Unis', 'aux États-Unis'],
  ['it', 'Italia', 'in Italia'],
  ['en', 'Isle of Wight, England', 'on the Isle of Wight, England'],
  ['fr', 'Calvados, Normandie, France', 'dans le Calvados (Normandie, France)'],
  ['fr', 'Aisne', 'dans l’Aisne'],
  ['fr', "Côtes-d'Armor", "dans les Côtes-d'Armor"],
  ['fr', 'Champagne, Ardèche, France', 'à Champagne (Ardèche, France)'],
  ['fr', 'Mayenne, Mayenne, France', 'à Mayenne (France)'],
  ['fr', 'Dorset, England, United Kingdom', 'dans le Dorset (England, United Kingdom)'],
  ['fr', 'Canton de Vaud, Suisse', 'dans le Canton de Vaud (Suisse)'],
  ['es', 'Provincia de Lugo', 'en la Provincia de Lugo'],
  ['pt', 'Minas Gerais, Brasil', 'em Minas Gerais (Brasil)'],
  ['pt', 'Paraná, Brasil', 'no Paraná (Brasil)'],
  ['pt', 'Paraná, Argentina', 'em Paraná (Argentina)'],
  ['pt', 'Porto Alegre', 'em Porto Alegre'],
  ['de', 'Landkreis Celle', 'im Landkreis Celle'],
  ['de', 'Oberpfalz, Bayern, Deutschland', 'in der Oberpfalz (Bayern, Deutschland)'],
  ['it', 'Marche, Italia', 'nelle Marche (Italia)'],
  ['it', 'Yorkshire, England', 'nello Yorkshire (England)'],
  ['it', "L'Aquila", 'all’Aquila'],
])('selects the preposition in %s for %s', (language, text, expectedPhrase) => {
  expect(
    new PlaceWriter(new SentenceWriter(createLocale(language))).mentionPlace({ text }).place.text,
  ).toBe(expectedPhrase);
});

it('shortens a name after the first mention, unless a namesake came between', () => {
  const places = new PlaceWriter(new SentenceWriter(createLocale('en')));
  const names = ['Perth, Scotland', 'Perth, Scotland', 'Perth, Australia', 'Perth, Scotland'];
  expect(names.map((text) => places.mentionPlace({ text }).placeName.text)).toEqual([
    'Perth, Scotland',
    'Perth',
    'Perth, Australia',
    'Perth, Scotland',
  ]);
});
