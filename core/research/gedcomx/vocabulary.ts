import type { EventType } from '../../model/event';
import type { ChildRelation } from '../../model/family';
import type { NameType, Sex } from '../../model/person';

/** Returns "Birth" for "http://gedcomx.org/Birth". */
export function getTypeName(typeUri = ''): string {
  return typeUri.slice(typeUri.lastIndexOf('/') + 1);
}

function createLookup<Value>(
  valuesByTypeName: Record<string, Value>,
): (typeUri: string | undefined) => Value | undefined {
  const values = new Map(Object.entries(valuesByTypeName));
  return (typeUri) => values.get(getTypeName(typeUri));
}

export const getSex = createLookup<Sex>({ Male: 'm', Female: 'f', Intersex: 'x' });

export const getNameType = createLookup<NameType>({
  BirthName: 'birth',
  MarriedName: 'married',
  AlsoKnownAs: 'alias',
  Nickname: 'alias',
  AdoptiveName: 'alias',
  ReligiousName: 'religious',
});

export const getChildRelation = createLookup<ChildRelation>({
  BiologicalParent: 'birth',
  AdoptiveParent: 'adopted',
  StepParent: 'step',
  FosterParent: 'foster',
  GuardianParent: 'other',
  SociologicalParent: 'other',
  SurrogateParent: 'other',
});

export const getEventType = createLookup<EventType>({
  Birth: 'birth',
  Christening: 'christening',
  AdultChristening: 'adultChristening',
  Baptism: 'baptism',
  Blessing: 'blessing',
  Death: 'death',
  Burial: 'burial',
  Cremation: 'cremation',
  Stillbirth: 'stillbirth',
  Adoption: 'adoption',
  Residence: 'residence',
  Occupation: 'occupation',
  Census: 'census',
  Immigration: 'immigration',
  Emigration: 'emigration',
  Naturalization: 'naturalization',
  MilitaryService: 'militaryService',
  Religion: 'religion',
  Education: 'education',
  Retirement: 'retirement',
  Confirmation: 'confirmation',
  FirstCommunion: 'firstCommunion',
  Ordination: 'ordination',
  BarMitzvah: 'barMitzvah',
  BatMitzvah: 'basMitzvah',
  Nationality: 'nationality',
  NationalId: 'nationalId',
  Caste: 'caste',
  Property: 'property',
  PhysicalDescription: 'physicalDescription',
  TitleOfNobility: 'title',
  Probate: 'probate',
  Will: 'will',
  NumberOfChildren: 'childCount',
  NumberOfMarriages: 'marriageCount',
  Marriage: 'marriage',
  Engagement: 'engagement',
  MarriageBanns: 'marriageBanns',
  MarriageContract: 'marriageContract',
  MarriageLicense: 'marriageLicense',
  Separation: 'separation',
  DivorceFiling: 'divorceFiling',
  Divorce: 'divorce',
  Annulment: 'annulment',
});
