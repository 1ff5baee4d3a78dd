import type { Language } from '../../i18n/languages';

/** The first pattern that matches a folded place name gives its preposition. */
type PrepositionRules = [pattern: RegExp, preposition: string][];

/** Names stay as the user wrote them, so the patterns of every language match English spellings too. */
interface PlaceGrammar {
  /** Also covers names that start with a common noun, such as "Landkreis Celle". */
  town: PrepositionRules;
  /** A state, a province or a former country. */
  region: PrepositionRules;
  country: PrepositionRules;
  /** Phrases in which the preposition changes the name itself. */
  inflections?: [pattern: RegExp, replacement: string][];
}

const PLURAL_COUNTRY =
  /^(usa?\b|u\.s\.?a?\.?$|united states|etats|estados|eua$|stati|vereinigte\b|pays-bas|paises|paesi|netherlands|niederlande|[pf]h?ilip)/;
const CITY_STATE = /^(cuba|malt[ae]|monaco|singap|chypre|cipro|madagascar|san marino)/;
const MASCULINE_COUNTRY =
  /^(canada|mexi|bra[sz]il|bresil|jap|chil|peru|perou|m[ao]r+oc|luxemb|reino|royaume|united kingdom|uk$|[up]a?r[au]gua|panama|egi?pt|egito|cambodge|mozambique|equador|libano|congo|vietna|iraque|ira$|irao)/;
const BRITISH_COUNTY =
  /shire$|(es|sus|middle)sex$|(nor|suf)folk$|^(cumberland|devon|dorset|fife|glamorgan|kent|northumberland|rutland|somerset|surrey|westmorland)$/;
const ANY = /^/;

export const PLACE_GRAMMARS: Record<Language, PlaceGrammar> = {
  en: {
    town: [
      [/^(at|near|in|on|off|aboard) /, ''],
      [
        /^\d|^[^,]* (church|chapel|cathedral|abbey|hospital|castle|palace|hall|house|farm|plantation|manor|estate|university|college|school)$/,
        'at',
      ],
      [/^(isle|island) of /, 'on the'],
      [/^(canton|city|colony|county|district|duchy|kingdom|parish|province|state) of /, 'in the'],
      [ANY, 'in'],
    ],
    region: [
      [
        /^(district of|palatinate|rhineland|transvaal|republic|u\.k|gdr|algarve|alentejo)|(empire|states?|colony|indies)$/,
        'in the',
      ],
      [ANY, 'in'],
    ],
    country: [
      [/^isle of /, 'on the'],
      [
        /^(united |usa?$|u\.[sk]|uk$|ussr|netherlands|philippines|bahamas|soviet)|^(?!the ).*(republic|empire|islands)$/,
        'in the',
      ],
      [ANY, 'in'],
    ],
  },
  fr: {
    town: [
      [/^(en mer|pres d)/, ''],
      [/^(canton|comte|departement|duche|royaume) d| county$/, 'dans le'],
      [/^(commune|paroisse|province|region) /, 'dans la'],
      [/^(abbaye|eglise|hopital|hospice) /, 'à l’'],
      [/^(cathedrale|clinique|mairie|maternite) /, 'à la'],
      [/^(chateau d|cimetiere |couvent |\d{1,3}\b)/, 'au'],
      [ANY, 'à'],
    ],
    region: [
      [/^(hawaii|ceylon|bahia)/, 'à'],
      [BRITISH_COUNTY, 'dans le'],
      [
        /^(maine|delaware|tennessee|kentucky|maryland|queensland|minnesota|montana|nebraska|nevada|manitoba|rhode|ceara|para|nouveau|new (?!england))|(dakota|canada|of columbia)$/,
        'au',
      ],
      [/^[aeiou]|(e|a|y|en|ern|land|britain)$/, 'en'],
      [ANY, 'au'],
    ],
    country: [
      [PLURAL_COUNTRY, 'aux'],
      [CITY_STATE, 'à'],
      [/^([aeio]|u[rs]s[rs]|haiti)/, 'en'],
      [MASCULINE_COUNTRY, 'au'],
      [/(e|a|y|land|spain)$|^coree/, 'en'],
      [ANY, 'au'],
    ],
    inflections: [
      [/^à Le /, 'au '],
      [/^à Les /, 'aux '],
    ],
  },
  es: {
    town: [
      [/^(en alta mar|cerca de)/, ''],
      [
        /^(canton|condado|departamento|estado|municipio|reino) de|^(cementerio|convento|hospital) /,
        'en el',
      ],
      [/^(comarca|isla|provincia|region) de|^(catedral|iglesia|parroquia) /, 'en la'],
      [/^islas /, 'en las'],
      [ANY, 'en'],
    ],
    region: [[ANY, 'en']],
    country: [
      [/^paises/, 'en los'],
      [/^reino/, 'en el'],
      [/^republica/, 'en la'],
      [ANY, 'en'],
    ],
  },
  pt: {
    town: [
      [/^(no mar$|perto d)/, ''],
      [
        /^(porto|rio de janeiro|recife|funchal|cairo|barreiro|montijo|seixal|fundao|cartaxo|entroncamento|estoril|faial|pico)$/,
        'no',
      ],
      [
        /^(madeira|guarda|figueira da foz|amadora|covilha|maia|nazare|povoa de varzim|marinha grande|horta|terceira)$/,
        'na',
      ],
      [/^acores/, 'nos'],
      [/^caldas da rainha$/, 'nas'],
      [
        /^(concelho|condado|distrito|estado|municipio|reino) d|^(cemiterio|convento|hospital|mosteiro) /,
        'no',
      ],
      [/^(capela|catedral|fazenda|freguesia|igreja|ilha|paroquia|provincia|quinta|rua) /, 'na'],
      [ANY, 'em'],
    ],
    region: [
      [BRITISH_COUNTY, 'em'],
      [
        /^(maine|delaware|tennessee|kentucky|minnesota|nebraska|alaska|arizona|piemonte)|canada$/,
        'no',
      ],
      [/(a|e|y|en|ern|land|britain)$/, 'na'],
      [ANY, 'no'],
    ],
    country: [
      [/^filipinas/, 'nas'],
      [PLURAL_COUNTRY, 'nos'],
      [CITY_STATE, 'em'],
      [/^(portugal|angola|mo[cz]ambique|cabo verde|israel|macau|marrocos|timor|sao tome)/, 'em'],
      [MASCULINE_COUNTRY, 'no'],
      [ANY, 'na'],
    ],
  },
  de: {
    town: [
      [/^(auf see$|bei )/, ''],
      [
        /^(amt|bezirk|furstentum|grossherzogtum|herzogtum|kanton|kirchspiel|kloster|konigreich|kreis|landkreis) |(krankenhaus|hospital)\b/,
        'im',
      ],
      [/^(gemeinde|grafschaft|kirche|pfarrei|pfarrkirche|provinz|region) /, 'in der'],
      [/^\S*friedhof\b/, 'auf dem'],
      [/^insel /, 'auf der'],
      [/^(fehmarn|fohr|helgoland|rugen|sylt)$|^(burg|gut|schloss) (?!stargard|holte|bei)/, 'auf'],
      [ANY, 'in'],
    ],
    region: [
      [
        /^(pfalz|normandie|bretagne|provence|champagne|auvergne|picardie|toscana|ddr|brd)/,
        'in der',
      ],
      [/^(elsass|rheinland)$/, 'im'],
      [ANY, 'in'],
    ],
    country: [
      [/^philippinen/, 'auf den'],
      [PLURAL_COUNTRY, 'in den'],
      [/^(schweiz|turkei|ukraine|slowakei|tschechoslowakei|sowjetunion|udssr)/, 'in der'],
      [/^(iran|irak|libanon|sudan|jemen)/, 'im'],
      [ANY, 'in'],
    ],
    inflections: [
      [/^in den Niederlande\b/, 'in den Niederlanden'],
      [/^in den Vereinigte\b/, 'in den Vereinigten'],
      [/^in Vereinigtes\b/, 'im Vereinigten'],
      [/^in Deutsches Reich\b/, 'im Deutschen Reich'],
    ],
  },
  it: {
    town: [
      [/^(in mare$|presso |vicino a)/, ''],
      [/^(provincia d|via |piazza (?!armerina|al serchio|brembana))/, 'in'],
      [/^(canton|cantone|cimitero|comune|ducato|duomo|regno) /, 'nel'],
      [/^(basilica|cattedrale|chiesa|contea|parrocchia) d/, 'nella'],
      [/^ospedale /, 'all’'],
      [ANY, 'a'],
    ],
    region: [
      [/^essex/, 'nell’'],
      [/^(yorkshire|shropshire|staffordshire)/, 'nello'],
      [/^[aho].*shire$/, 'nell’'],
      [BRITISH_COUNTY, 'nel'],
      [ANY, 'in'],
    ],
    country: [
      [/^(paesi|netherlands)/, 'nei'],
      [/^filippine/, 'nelle'],
      [PLURAL_COUNTRY, 'negli'],
      [CITY_STATE, 'a'],
      [/^(regno|united kingdom)/, 'nel'],
      [/^repubblica/, 'nella'],
      [ANY, 'in'],
    ],
    inflections: [
      [/^a Il /, 'al '],
      [/^a L['’]/, 'all’'],
    ],
  },
};
