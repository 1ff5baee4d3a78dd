import type { EventType } from '../model/event';
import type { ChildRelation } from '../model/family';
import type { Sex } from '../model/person';

export const SAMPLE_PLACES = {
  whitby: { name: 'Whitby, Yorkshire, England', countryCode: 'GB', lat: 54.49, lng: -0.61 },
  york: { name: 'York, Yorkshire, England', countryCode: 'GB', lat: 53.96, lng: -1.08 },
  bristol: { name: 'Bristol, England', countryCode: 'GB', lat: 51.46, lng: -2.6 },
  cork: { name: 'Cork, Ireland', countryCode: 'IE', lat: 51.9, lng: -8.47 },
  porto: { name: 'Porto, Portugal', countryCode: 'PT', lat: 41.15, lng: -8.61 },
  lyon: { name: 'Lyon, France', countryCode: 'FR', lat: 45.75, lng: 4.85 },
  halifax: { name: 'Halifax, Nova Scotia, Canada', countryCode: 'CA', lat: 44.65, lng: -63.58 },
};

export type SampleEvent = [type: EventType, date: string, place?: keyof typeof SAMPLE_PLACES];

export interface SamplePerson {
  surname: string;
  sex: Sex;
  events: SampleEvent[];
  occupationKey?: string;
}

export interface SampleFamily {
  partners: [string, string];
  events: SampleEvent[];
  children: Record<string, ChildRelation>;
}

export const SAMPLE_HOME_PERSON = 'Clara';

/** Invented persons, keyed by given name. */
export const SAMPLE_PERSONS: Record<string, SamplePerson> = {
  Clara: {
    surname: 'Alder',
    sex: 'f',
    events: [['birth', '14 MAY 1974', 'bristol']],
    occupationKey: 'architect',
  },
  Thomas: {
    surname: 'Alder',
    sex: 'm',
    events: [
      ['birth', '2 FEB 1944', 'whitby'],
      ['death', '19 NOV 2019', 'bristol'],
    ],
    occupationKey: 'teacher',
  },
  Inês: { surname: 'Carvalho', sex: 'f', events: [['birth', '21 JAN 1947', 'porto']] },
  Arthur: {
    surname: 'Alder',
    sex: 'm',
    events: [
      ['birth', '9 SEP 1912', 'whitby'],
      ['death', '3 MAR 1988', 'york'],
    ],
    occupationKey: 'shipwright',
  },
  Nora: {
    surname: 'Quinlan',
    sex: 'f',
    events: [
      ['birth', '17 JUN 1916', 'cork'],
      ['death', '28 OCT 2004', 'york'],
    ],
  },
  Duarte: {
    surname: 'Carvalho',
    sex: 'm',
    events: [
      ['birth', 'ABT 1915', 'porto'],
      ['death', '11 APR 1991', 'porto'],
    ],
    occupationKey: 'printer',
  },
  Hélène: {
    surname: 'Dufresne',
    sex: 'f',
    events: [
      ['birth', '30 JUL 1920', 'lyon'],
      ['death', '6 DEC 2010', 'porto'],
    ],
  },
  Margaret: {
    surname: 'Alder',
    sex: 'f',
    events: [
      ['birth', '25 AUG 1941', 'whitby'],
      ['immigration', '1966', 'halifax'],
      ['death', '8 JAN 2021', 'halifax'],
    ],
  },
  Hugo: { surname: 'Alder', sex: 'm', events: [['birth', '7 OCT 1977', 'bristol']] },
  Samuel: { surname: 'Okafor', sex: 'm', events: [['birth', '12 MAR 1972', 'york']] },
  Ada: { surname: 'Okafor', sex: 'f', events: [['birth', '23 APR 2004', 'bristol']] },
  Leo: { surname: 'Okafor', sex: 'm', events: [['birth', '1 DEC 2008', 'york']] },
};

export const SAMPLE_FAMILIES: SampleFamily[] = [
  {
    partners: ['Arthur', 'Nora'],
    events: [['marriage', '10 JUN 1939', 'whitby']],
    children: { Margaret: 'birth', Thomas: 'birth' },
  },
  {
    partners: ['Duarte', 'Hélène'],
    events: [['marriage', '15 SEP 1945', 'lyon']],
    children: { Inês: 'birth' },
  },
  {
    partners: ['Thomas', 'Inês'],
    events: [['marriage', '24 JUL 1971', 'porto']],
    children: { Clara: 'birth', Hugo: 'birth' },
  },
  {
    partners: ['Samuel', 'Clara'],
    events: [['marriage', '18 AUG 2001', 'bristol']],
    children: { Ada: 'birth', Leo: 'adopted' },
  },
];
