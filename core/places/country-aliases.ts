/** Usual names of today's countries that `i18n-iso-countries` lacks, by country code. */
export const SHORT_COUNTRY_NAMES: Record<string, string> = {
  BA: 'Bósnia e Herzegovina',
  CZ: 'Tchéquie, Tchéquia, Cechia',
  IR: 'Irã',
  KP: 'Corea del Norte',
  KR: 'Corea del Sur',
  RE: 'La Réunion',
  SA: 'Arabia Saudí',
  SR: 'Surinam',
  SY: 'Syrien',
  TZ: 'Tanzanie',
  US: 'États-Unis, Stati Uniti, EUA, EE. UU.',
  VN: 'Viêt Nam, Vietnã',
};

/**
 * Former states and regions that often end a place name, by the codes of the countries that hold
 * their territory today. The first code is the main successor. Names are separated by commas.
 */
export const COUNTRY_ALIASES: Record<string, string> = {
  GB: 'England, Eng, Scotland, Wales, Northern Ireland, Britain, U.K., Angleterre, Écosse, Schottland, Inglaterra, Inghilterra, Großbritannien',
  'IE GB': 'Ireland',
  IE: 'Eire, Irish Free State, Republic of Ireland',
  DE: 'West Germany, East Germany, BRD, DDR, GDR, Bavaria, Bayern, Saxony, Sachsen, Württemberg, Wuerttemberg, Baden-Württemberg, Hesse, Hessen, Westphalia, Westfalen, Mecklenburg, Thuringia, Thüringen, Rhineland, Rheinland, Palatinate, Pfalz, Holstein, Schleswig-Holstein, Niedersachsen, Nordrhein-Westfalen, Rheinland-Pfalz',
  'DE PL RU LT': 'Prussia, Preußen, Prusse',
  'DE PL RU LT FR DK': 'German Empire, Deutsches Reich',
  'PL RU LT': 'East Prussia, Ostpreußen',
  'PL DE CZ': 'Silesia, Schlesien, Pomerania, Pommern',
  PL: 'Polska, West Prussia, Westpreußen, Congress Poland',
  CZ: 'Bohemia, Böhmen, Moravia, Mähren, Česko',
  NL: 'Holland, Nederland, Friesland',
  BE: 'België',
  FR: 'Normandy, Normandie, Brittany, Bretagne, Alsace, Elsass, Lorraine, Lothringen, Alsace-Lorraine, Burgundy, Provence, Aquitaine',
  IT: 'Sicily, Sicilia, Sardinia, Tuscany, Piedmont, Lombardy, Papal States',
  ES: 'Castile, Aragon, Catalonia',
  SE: 'Sverige',
  NO: 'Norge',
  DK: 'Danmark',
  FI: 'Suomi',
  HU: 'Magyarország',
  RO: 'Rumania, Transylvania, Siebenbürgen',
  RU: 'Россия',
  UA: 'Україна, Украина',
  MD: 'Moldova, Bessarabia',
  IR: 'Persia',
  SY: 'Syria',
  TH: 'Siam',
  LK: 'Ceylon',
  MM: 'Burma',
  ZW: 'Rhodesia, Southern Rhodesia',
  ID: 'Dutch East Indies',
  ZA: 'Cape Colony, Transvaal',
  AU: "New South Wales, Queensland, Tasmania, Van Diemen's Land, South Australia, Western Australia",
  CA: 'Upper Canada, Lower Canada, Ontario, Quebec, Nova Scotia, New Brunswick, Manitoba, British Columbia, Prince Edward Island, Saskatchewan, Alberta, Newfoundland',
  US: 'America, British America, British Colonial America, Colonial America, New England, Alabama, Alaska, Arizona, Arkansas, California, Colorado, Connecticut, Delaware, District of Columbia, Florida, Hawaii, Idaho, Illinois, Indiana, Iowa, Kansas, Kentucky, Louisiana, Maine, Maryland, Massachusetts, Michigan, Minnesota, Mississippi, Missouri, Montana, Nebraska, Nevada, New Hampshire, New Jersey, New Mexico, New York, North Carolina, North Dakota, Ohio, Oklahoma, Oregon, Pennsylvania, Rhode Island, South Carolina, South Dakota, Tennessee, Texas, Utah, Vermont, Virginia, Washington, West Virginia, Wisconsin, Wyoming',
};

/** Names that stand for several of today's countries, none of which is the main one. */
export const AMBIGUOUS_COUNTRY_ALIASES: Record<string, string> = {
  'US GE': 'Georgia',
  'CG CD': 'Congo',
  'KR KP': 'Korea',
  'CZ SK': 'Czechoslovakia, Tschechoslowakei',
  'PL UA ES': 'Galicia, Galizien',
  'RS HR SI BA ME MK XK': 'Yugoslavia, Jugoslawien',
  'AT HU CZ SK SI HR BA PL UA RO RS IT': 'Austria-Hungary, Österreich-Ungarn, Austrian Empire',
  'DE AT CZ CH NL BE LU FR IT PL SI': 'Holy Roman Empire',
  'RU UA BY LT LV EE MD GE AM AZ KZ UZ KG TJ TM PL FI':
    'Soviet Union, USSR, U.S.S.R., UdSSR, СССР, Russian Empire',
};
