import type { Language } from '../../i18n/languages';

/** The regions of one country at one level. Names are separated by commas. */
export interface RegionGroup {
  countryCode: string;
  /** The regions contain no further region, so a name in front of one of them is a town. */
  isLowestLevel?: boolean;
  language: Language;
  /** The regions' names in `language`, by the preposition that they take in it. */
  namesByPreposition: Record<string, string>;
}

/** Regions beyond `COUNTRY_ALIASES`. Those that are better known as towns are omitted. */
export const REGION_GROUPS: RegionGroup[] = [
  {
    countryCode: 'FR',
    language: 'fr',
    namesByPreposition: {
      en: 'Anjou, Artois, Auvergne, Auvergne-Rhône-Alpes, Basse-Normandie, Béarn, Bourgogne, Bourgogne-Franche-Comté, Champagne, Champagne-Ardenne, Corse, Franche-Comté, Gascogne, Haute-Normandie, Île-de-France, Languedoc, Languedoc-Roussillon, Midi-Pyrénées, Nouvelle-Aquitaine, Occitanie, Picardie, Poitou-Charentes, Provence-Alpes-Côte d’Azur, Rhône-Alpes, Touraine',
      'dans le':
        'Berry, Centre-Val de Loire, Dauphiné, Grand Est, Limousin, Nord-Pas-de-Calais, Périgord, Poitou, Roussillon',
      'dans les': 'Hauts-de-France, Pays de la Loire',
    },
  },
  {
    countryCode: 'FR',
    isLowestLevel: true,
    language: 'fr',
    namesByPreposition: {
      en: 'Ardèche, Ariège, Charente, Charente-Maritime, Corrèze, Corse-du-Sud, Côte-d’Or, Dordogne, Eure-et-Loir, Gironde, Haute-Corse, Haute-Garonne, Haute-Loire, Haute-Marne, Haute-Saône, Haute-Savoie, Haute-Vienne, Ille-et-Vilaine, Indre-et-Loire, Isère, Loire-Atlantique, Lozère, Mayenne, Meurthe-et-Moselle, Moselle, Saône-et-Loire, Savoie, Seine-et-Marne, Seine-et-Oise, Seine-Maritime, Seine-Saint-Denis, Vendée',
      'dans l’':
        'Ain, Aisne, Allier, Aube, Aude, Aveyron, Essonne, Eure, Hérault, Indre, Oise, Orne, Yonne',
      'dans la': 'Creuse, Drôme, Loire, Manche, Marne, Meuse, Nièvre, Sarthe, Somme',
      'dans le':
        'Bas-Rhin, Calvados, Cantal, Cher, Doubs, Finistère, Gard, Gers, Haut-Rhin, Jura, Loir-et-Cher, Loiret, Lot, Lot-et-Garonne, Maine-et-Loire, Morbihan, Nord, Pas-de-Calais, Puy-de-Dôme, Rhône, Tarn, Tarn-et-Garonne, Territoire de Belfort, Val-de-Marne, Val-d’Oise, Var, Vaucluse',
      'dans les':
        'Alpes-de-Haute-Provence, Alpes-Maritimes, Ardennes, Bouches-du-Rhône, Côtes-d’Armor, Côtes-du-Nord, Deux-Sèvres, Hautes-Alpes, Hautes-Pyrénées, Hauts-de-Seine, Landes, Pyrénées-Atlantiques, Pyrénées-Orientales, Vosges, Yvelines',
    },
  },
  {
    countryCode: 'BE',
    language: 'fr',
    namesByPreposition: { en: 'Flandre, Wallonie', 'dans le': 'Brabant, Hainaut' },
  },
  {
    countryCode: 'CA',
    language: 'fr',
    namesByPreposition: {
      en: 'Acadie, Colombie-Britannique, Gaspésie, Nouvelle-Écosse, Nouvelle-France',
      au: 'Bas-Canada, Haut-Canada, Nouveau-Brunswick',
    },
  },
  {
    countryCode: 'US',
    isLowestLevel: true,
    language: 'fr',
    namesByPreposition: {
      en: 'Californie, Caroline du Nord, Caroline du Sud, Floride, Louisiane, Nouvelle-Angleterre, Pennsylvanie, Virginie',
      au: 'Nouveau-Mexique',
    },
  },
  {
    countryCode: 'DE',
    language: 'fr',
    namesByPreposition: { en: 'Bavière, Rhénanie, Sarre, Saxe, Westphalie' },
  },
  {
    countryCode: 'ES',
    language: 'fr',
    namesByPreposition: { en: 'Andalousie, Castille, Catalogne, Galice' },
  },
  {
    countryCode: 'IT',
    language: 'fr',
    namesByPreposition: {
      en: 'Calabre, Lombardie, Sardaigne, Sicile, Toscane, Vénétie',
      'dans le': 'Piémont',
    },
  },
  { countryCode: 'GB', language: 'fr', namesByPreposition: { au: 'Pays de Galles' } },
  { countryCode: 'US', isLowestLevel: true, language: 'en', namesByPreposition: { in: 'Georgia' } },
  {
    countryCode: 'GB',
    isLowestLevel: true,
    language: 'en',
    namesByPreposition: {
      in: 'Aberdeenshire, Ayrshire, Bedfordshire, Berkshire, Buckinghamshire, Cambridgeshire, Cheshire, Cornwall, Cumberland, Derbyshire, Devon, Devonshire, Dorset, Essex, Fife, Glamorgan, Gloucestershire, Hampshire, Herefordshire, Hertfordshire, Huntingdonshire, Kent, Lanarkshire, Lancashire, Leicestershire, Lincolnshire, Middlesex, Monmouthshire, Norfolk, Northamptonshire, Northumberland, Nottinghamshire, Oxfordshire, Pembrokeshire, Perthshire, Rutland, Shropshire, Somerset, Staffordshire, Suffolk, Surrey, Sussex, Warwickshire, Westmorland, Wiltshire, Worcestershire, Yorkshire',
    },
  },
  {
    countryCode: 'DE',
    language: 'de',
    namesByPreposition: {
      in: 'Franken, Mecklenburg-Vorpommern, Niederbayern, Oberbayern, Ostfriesland, Sachsen-Anhalt, Schwaben',
      im: 'Allgäu, Emsland, Erzgebirge, Harz, Hunsrück, Münsterland, Odenwald, Ruhrgebiet, Saarland, Sauerland, Schwarzwald, Vogtland, Westerwald',
      'in der': 'Altmark, Eifel, Lausitz, Oberpfalz, Uckermark',
    },
  },
  {
    countryCode: 'AT',
    language: 'de',
    namesByPreposition: {
      in: 'Kärnten, Niederösterreich, Oberösterreich, Tirol, Tyrol, Vorarlberg',
      im: 'Burgenland',
      'in der': 'Steiermark',
    },
  },
  {
    countryCode: 'CH',
    language: 'de',
    namesByPreposition: { in: 'Graubünden', im: 'Aargau, Tessin, Thurgau, Wallis' },
  },
  {
    countryCode: 'IT',
    language: 'de',
    namesByPreposition: {
      in: 'Südtirol',
      'in der': 'Lombardei, Toskana',
      auf: 'Sardinien, Sizilien',
    },
  },
  {
    countryCode: 'IT',
    language: 'it',
    namesByPreposition: {
      in: 'Abruzzo, Alto Adige, Basilicata, Calabria, Campania, Emilia, Emilia-Romagna, Friuli, Friuli-Venezia Giulia, Liguria, Lombardia, Molise, Piemonte, Puglia, Romagna, Sardegna, Toscana, Trentino, Trentino-Alto Adige, Umbria, Valle d’Aosta, Veneto',
      nel: 'Lazio, Salento',
      nelle: 'Marche',
    },
  },
  { countryCode: 'DE', language: 'it', namesByPreposition: { in: 'Baviera, Sassonia' } },
  {
    countryCode: 'ES',
    language: 'es',
    namesByPreposition: {
      en: 'Andalucía, Andalusia, Cantabria, Castilla, Castilla-La Mancha, Castilla y León, Cataluña, Extremadura, Galicia, Galiza, Navarra',
      'en el': 'País Vasco',
    },
  },
  {
    countryCode: 'PT',
    language: 'pt',
    namesByPreposition: {
      em: 'Trás-os-Montes',
      na: 'Beira Alta, Beira Baixa, Beira Litoral, Estremadura',
      no: 'Alentejo, Algarve, Douro, Minho, Ribatejo',
    },
  },
  {
    countryCode: 'BR',
    isLowestLevel: true,
    language: 'pt',
    namesByPreposition: {
      em: 'Alagoas, Goiás, Mato Grosso, Mato Grosso do Sul, Minas Gerais, Pernambuco, Rondônia, Roraima, Santa Catarina, Sergipe',
      na: 'Bahia, Paraíba',
      no: 'Amapá, Amazonas, Ceará, Espírito Santo, Maranhão, Pará, Paraná, Piauí, Rio Grande do Norte, Rio Grande do Sul, Tocantins',
    },
  },
];
