const STOP_WORDS = new Set(['a', 'an', 'the', 'to']);

/** Each group is a base form followed by its irregular or informal forms. */
const IRREGULAR_GROUPS = `
  be/am/is/are/was/were/been/being become/became begin/began/begun break/broke/broken
  bring/brought build/built buy/bought catch/caught choose/chose/chosen come/came die/died/dying
  do/does/did/done/doing draw/drew/drawn drink/drank/drunk drive/drove/driven eat/ate/eaten
  fall/fell/fallen feed/fed feel/felt fight/fought find/found fly/flew/flown
  forget/forgot/forgotten get/got/gotten give/gave/given go/goes/went/gone/going grow/grew/grown
  have/has/had hear/heard hide/hid/hidden hold/held keep/kept know/knew/known learn/learnt
  leave/left lend/lent lie/lied/lying lose/lost make/made mean/meant meet/met pay/paid
  ride/rode/ridden rise/rose/risen run/ran say/said see/saw/seen sell/sold send/sent show/shown
  sing/sang/sung sit/sat sleep/slept speak/spoke/spoken spend/spent stand/stood steal/stole/stolen
  swim/swam/swum take/took/taken teach/taught tell/told think/thought throw/threw/thrown
  tie/tied/tying understand/understood wake/woke/woken wear/wore/worn win/won write/wrote/written
  bus/buses child/children foot/feet half/halves knife/knives man/men mouse/mice person/people
  shelf/shelves thief/thieves tooth/teeth wife/wives woman/women
  father/dad/dads mother/mom/moms/mum/mums older/elder evening/evenings morning/mornings news
`;

const BASE_BY_FORM = new Map(
  IRREGULAR_GROUPS.trim()
    .split(/\s+/)
    .flatMap(group => {
      const forms = group.split('/');
      return forms.map(form => [form, forms[0]] as const);
    }),
);

/** Stems of contractions, whose apostrophes normalization has removed. */
const STEMS_BY_CONTRACTION = new Map(
  Object.entries({
    arent: 'be not',
    cannot: 'can not',
    cant: 'can not',
    didnt: 'do not',
    doesnt: 'do not',
    dont: 'do not',
    havent: 'have not',
    im: 'i be',
    isnt: 'be not',
    its: 'it be',
    ive: 'i have',
    thats: 'that be',
    whats: 'what be',
    wheres: 'where be',
    wont: 'will not',
    youre: 'you be',
  }),
);

// One short syllable, where a final e distinguishes two words: car and care, hop and hope.
const SHORT_SYLLABLE = /^[^aeiou]*[aeiou][^aeiouwxy]$/;

const VERB_ENDINGS = ['ing', 'ed'];

function removeVerbEnding(word: string): string {
  const ending = VERB_ENDINGS.find(suffix => word.endsWith(suffix));
  if (ending === undefined || word.endsWith('eed')) return word;
  const stem = word.slice(0, -ending.length);
  if (!/[aeiouy]/.test(stem)) return word;
  if (stem.length > 3 && /([bdgmnprt])\1$/.test(stem)) return stem.slice(0, -1);
  return SHORT_SYLLABLE.test(stem) ? `${stem}e` : stem;
}

/** Follows the inflection steps of Porter's stemmer. A stem need not be a word: "citi". */
function stemWord(word: string): string {
  const singular = word.length > 3 && /[^sui]s$/.test(word) ? word.slice(0, -1) : word;
  const base = BASE_BY_FORM.get(word) ?? removeVerbEnding(singular);
  if (base.length < 3) return base;
  if (base.endsWith('y')) return `${base.slice(0, -1)}i`;
  const hasSilentE =
    base.length > 3 && base.endsWith('e') && !SHORT_SYLLABLE.test(base.slice(0, -1));
  return hasSilentE ? base.slice(0, -1) : base;
}

/** Splits normalized `text` into words, without articles and "to" unless nothing else remains. */
export function getContentWords(text: string): string[] {
  const words = text.split(' ');
  const contentWords = words.filter(word => !STOP_WORDS.has(word));
  return contentWords.length > 0 ? contentWords : words;
}

/** Returns the stems of normalized `text`; for two words, also as one: "good bye", "goodbye". */
export function getStemKeys(text: string): string[] {
  const words = getContentWords(text);
  const stems = words.map(word => STEMS_BY_CONTRACTION.get(word) ?? stemWord(word)).join(' ');
  return words.length === 2 ? [stems, stemWord(words.join(''))] : [stems];
}
