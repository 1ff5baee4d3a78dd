import once from 'lodash/once';
import { getAllLocales } from '../i18n/all-locales';
import { foldText } from '../text/fold';

/** Usual headings in our six languages, besides each field's label. They are compared by `getHeadingKey`. */
const HEADINGS = {
  id: 'id|person id|individual id|no|nr|number|ref|reference|nummer|identifiant|numero|identificador|codigo|codice',
  name: 'full name|person|vollständiger name|nom complet|personne|nombre completo|persona|nome completo|pessoa',
  given:
    'given|given name|given names|first|first name|first names|forename|forenames|christian name|christian names|middle|middle name|middle names|vorname|vornamen|prénom|prénoms|nombres|nombre de pila|nomi|nome di battesimo|nome próprio|nomes próprios|primeiro nome|prenome',
  surname:
    'surname|last|last name|family name|nachname|familienname|nom de famille|apellido|apellidos|primer apellido|segundo apellido|cognome|sobrenome|apelido|apelidos',
  birthSurname:
    'maiden name|birth name|birth surname|geburtsname|mädchenname|nom de naissance|nom de jeune fille|apellido de soltera|cognome da nubile|nome de solteira',
  marriedSurname:
    'married name|ehename|nom marital|nom d’épouse|apellido de casada|cognome da sposata|nome de casada',
  nickname: 'nickname|spitzname|surnom|apodo|soprannome|alcunha',
  otherNames:
    'alias|also known as|aka|weitere namen|autres noms|otros nombres|altri nomi|outros nomes',
  sex: 'sex|gender|m/f|geschlecht|sexe|genre|sexo|género|sesso|genere',
  birthDate:
    'birth|born|birth date|birthday|birth year|year of birth|dob|geburt|geboren|geboren am|geburtsdatum|geburtstag|geburtsjahr|naissance|date de naissance|né le|nacimiento|fecha de nacimiento|nascita|data di nascita|nascimento|data de nascimento',
  birthPlace:
    'birth place|birth location|place of birth|born in|pob|geburtsort|geboren in|lieu de naissance|lugar de nacimiento|luogo di nascita|local de nascimento|naturalidade',
  baptismDate:
    'baptism|baptised|baptized|christened|baptism date|christening date|taufe|taufdatum|baptême|date de baptême|bautismo|fecha de bautismo|battesimo|data di battesimo|batismo|data de batismo',
  baptismPlace:
    'baptism place|christening place|taufort|lieu de baptême|lugar de bautismo|luogo di battesimo|local de batismo',
  deathDate:
    'death|died|death date|death year|year of death|dod|tod|gestorben|gestorben am|sterbedatum|todesdatum|todestag|sterbejahr|décès|date de décès|defunción|fallecimiento|fecha de defunción|fecha de fallecimiento|fecha de muerte|morte|data di morte|óbito|falecimento|data de óbito|data de falecimento',
  deathPlace:
    'death place|death location|died in|sterbeort|todesort|gestorben in|lieu de décès|lugar de defunción|lugar de fallecimiento|lugar de muerte|luogo di morte|local de óbito|local de falecimento|local de morte',
  burialDate:
    'burial|buried|burial date|begräbnis|begräbnisdatum|inhumation|date d’inhumation|entierro|fecha de entierro|sepoltura|data di sepoltura|sepultamento|data de sepultamento',
  burialPlace:
    'burial place|cemetery|begräbnisort|friedhof|lieu d’inhumation|lugar de entierro|luogo di sepoltura|local de sepultamento',
  occupation:
    'occupation|profession|job|trade|beruf|métier|ocupación|profesión|oficio|professione|occupazione|mestiere|profissão|ocupação',
  residence: 'residence|wohnort|domicile|residencia|residenza',
  father:
    'father|father name|father’s name|name of father|vater|père|nom du père|padre|nombre del padre|nome del padre|pai|nome do pai',
  fatherId: 'father id|vater id|id du père|id del padre|id do pai',
  mother:
    'mother|mother name|mother’s name|name of mother|mutter|mère|nom de la mère|madre|nombre de la madre|nome della madre|mãe|nome da mãe',
  motherId: 'mother id|mutter id|id de la mère|id de la madre|id da mãe',
  spouse:
    'spouse|spouses|spouse name|spouse’s name|partner|husband|wife|married to|ehepartner|ehegatte|conjoint|époux|épouse|cónyuge|esposo|esposa|coniuge|cônjuge',
  spouseId:
    'spouse id|partner id|ehepartner id|id du conjoint|id del cónyuge|id del coniuge|id do cônjuge',
  marriageDate:
    'marriage|married|marriage date|wedding date|heirat|heiratsdatum|hochzeitsdatum|mariage|date de mariage|matrimonio|fecha de matrimonio|data di matrimonio|casamento|data de casamento',
  marriagePlace:
    'marriage place|heiratsort|lieu de mariage|lugar de matrimonio|luogo di matrimonio|local de casamento',
  source: 'source|sources|quelle|quellen|fuente|fuentes|fonte|fonti|fontes',
  notes:
    'note|notes|comment|comments|remarks|notiz|notizen|bemerkung|bemerkungen|remarques|commentaire|commentaires|nota|notas|observaciones|observações',
  hidden:
    'private|hidden|confidential|privat|vertraulich|privé|confidentiel|privado|confidencial|privato|riservato',
  labelledNote: '',
  ignored: '',
};

/** What a column means. */
export type ColumnField = keyof typeof HEADINGS;

export const COLUMN_FIELDS = Object.keys(HEADINGS) as ColumnField[];

/** The columns of our own Persons list, by the key of their title. */
const PERSONS_LIST_FIELDS: Record<string, ColumnField> = {
  name: 'name',
  otherNames: 'otherNames',
  sex: 'sex',
  birthDate: 'birthDate',
  birthPlace: 'birthPlace',
  deathDate: 'deathDate',
  deathPlace: 'deathPlace',
  occupation: 'occupation',
};

/** These mean the whole name, or whichever half no other column holds. */
const GENERAL_NAME_KEYS = new Set(['name', 'nom', 'nombre', 'nome']);
const REPEATABLE_FIELDS = new Set<ColumnField>([
  'given',
  'surname',
  'otherNames',
  'occupation',
  'residence',
  'spouse',
  'spouseId',
  'marriageDate',
  'marriagePlace',
  'source',
  'notes',
  'hidden',
  'labelledNote',
  'ignored',
]);
const GERMAN_DATE_HEADING_KEY =
  /^geb$|^gest$|gebur|geboren|tauf|^tod(es|$)|sterbe|storben|begrab|heirat|hochzeit/;
const REMARK = /\([^()]*\)|\[[^[\]]*\]/g;
const SEPARATORS = /[\s!-@[-`{-~’°º–]+/;
const FILLER_WORDS = new Set('of the d de du la del della di do da'.split(' '));

/** Ignores case, accents, spacing, digits, filler words and a remark in brackets. */
function getHeadingKey(heading: string): string {
  const words = foldText(heading).replace(REMARK, '').split(SEPARATORS);
  return words.filter((word) => !FILLER_WORDS.has(word)).join('');
}

const getFieldsByKey = once((): Map<string, ColumnField> => {
  const fields = new Map<string, ColumnField>();
  for (const { t } of getAllLocales()) {
    for (const [part, field] of Object.entries(PERSONS_LIST_FIELDS))
      fields.set(getHeadingKey(t(`reports:part.${part}`)), field);
    for (const field of COLUMN_FIELDS) fields.set(getHeadingKey(t(`intake:field.${field}`)), field);
  }
  for (const field of COLUMN_FIELDS)
    for (const heading of HEADINGS[field].split('|')) fields.set(getHeadingKey(heading), field);
  for (const key of GENERAL_NAME_KEYS) fields.set(key, 'name');
  fields.delete('');
  return fields;
});

/** Counts the distinct fields that `cells` name when they are read as headings. */
export function countKnownHeadings(cells: readonly string[]): number {
  return new Set(cells.flatMap((cell) => getFieldsByKey().get(getHeadingKey(cell)) ?? [])).size;
}

export function isGermanDateHeading(heading: string): boolean {
  return GERMAN_DATE_HEADING_KEY.test(getHeadingKey(heading));
}

/** Gives the column at `index` the meaning `field`. A column that loses that meaning is kept as a note. */
export function assignColumn(
  columns: readonly ColumnField[],
  index: number,
  field: ColumnField,
): ColumnField[] {
  return columns.map((current, currentIndex) => {
    if (currentIndex === index) return field;
    return current === field && !REPEATABLE_FIELDS.has(field) ? 'labelledNote' : current;
  });
}

/** Returns the meaning of each heading. Unknown and repeated ones are kept as notes, so that nothing is lost. */
export function matchColumns(headings: readonly string[]): ColumnField[] {
  const keys = headings.map(getHeadingKey);
  const fields = keys.map((key) => getFieldsByKey().get(key) ?? 'labelledNote');
  const generalIndex = keys.findIndex((key) => GENERAL_NAME_KEYS.has(key));
  if (generalIndex >= 0 && fields.includes('given') !== fields.includes('surname'))
    fields[generalIndex] = fields.includes('given') ? 'surname' : 'given';
  return fields.map((field, index) =>
    REPEATABLE_FIELDS.has(field) || fields.indexOf(field) === index ? field : 'labelledNote',
  );
}
