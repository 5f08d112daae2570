const wordSet = (words: string): Set<string> => new Set(words.split(/\s+/));

/** Words that join two streets into a corner. */
export const CORNER_WORDS = wordSet('y e esq esquina con com and at corner x ja kulma entre casi');

const FILLERS = wordSet(
  'de del la las el los da das do dos a al the of n no nro num numero bis barrio bairro',
);

const STREET_TYPES = wordSet(
  `avenida calle camino bulevar pasaje rua alameda travessa street road avenue boulevard
   doctor doutor general ingeniero arquitecto presidente profesor professor coronel`,
);

/** Only contractions: a word that is merely cut short ("av", "ing") is found by its prefix. */
const CONTRACTIONS = new Map(
  Object.entries({
    avenida: 'av avda avd ave',
    avenue: 'av ave',
    bulevar: 'bv bvar br blvd blvr bvr boulevard',
    boulevard: 'bd blvd',
    camino: 'cno',
    coronel: 'cnel cel',
    doctor: 'dr',
    doctora: 'dra',
    doutor: 'dr',
    general: 'gral',
    marechal: 'mal',
    pasaje: 'pje psje',
    plaza: 'pza',
    praca: 'pca',
    parque: 'pque pq',
    presidente: 'pte pdte',
    punta: 'pta',
    rambla: 'rbla',
    road: 'rd',
    rua: 'r',
    saint: 'st',
    santa: 'sta',
    santo: 'sto',
    street: 'st',
    teniente: 'tte',
    travessa: 'tv',
  }).map(([word, short]) => [word, wordSet(short)]),
);

/** Lower-case words and numbers, without accents or punctuation. */
export function wordsOf(text: string): string[] {
  const plain = text
    .replace(/[ºª]/g, ' ')
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}'’]/gu, '')
    .replace(/(?<=\d)\.(?=\d{3}\b)/g, '');
  return plain.match(/\p{L}+|\d+/gu) ?? [];
}

/** The same for every spelling of one name. */
export const nameKey = (name: string): string => wordsOf(name).join(' ');

export const isNumber = (word: string): boolean => /^\d/.test(word);

/** What a contraction stands for, and how a full word is contracted. */
export function equivalentsOf(word: string): string[] {
  const full = [...CONTRACTIONS].filter(([, short]) => short.has(word)).map(([long]) => long);
  return [...full, ...(CONTRACTIONS.get(word) ?? [])];
}

export const FILLER_WEIGHT = 0.1;
export const FULL_WEIGHT = 1;
const STREET_TYPE_WEIGHT = 0.35;

/** How much a word says about which place is meant. */
export function weightOf(word: string): number {
  if (FILLERS.has(word) || CORNER_WORDS.has(word)) return FILLER_WEIGHT;
  const isType = [word, ...equivalentsOf(word)].some((form) => STREET_TYPES.has(form));
  return isType ? STREET_TYPE_WEIGHT : FULL_WEIGHT;
}
