/** British and American spellings. Each also applies to longer words: colourful, neighbourhood. */
const SPELLING_PAIRS = `
  aeroplane/airplane ageing/aging aluminium/aluminum anaemi/anemi analyse/analyze
  behaviour/behavior cancelled/canceled catalogue/catalog centimetre/centimeter centre/center
  cheque/check chilli/chili colour/color cosy/cozy defence/defense dialogue/dialog
  diarrhoea/diarrhea doughnut/donut favour/favor fibre/fiber flavour/flavor grey/gray
  harbour/harbor honour/honor humour/humor jewellery/jewelry kilogramme/kilogram
  kilometre/kilometer labour/labor licence/license litre/liter maths/math metre/meter mould/mold
  moustache/mustache mum/mom neighbour/neighbor odour/odor offence/offense omelette/omelet
  plough/plow practise/practice programme/program pyjama/pajama rumour/rumor savour/savor
  storey/story theatre/theater travell/travel tyre/tire woollen/woolen yoghurt/yogurt
`
  .trim()
  .split(/\s+/)
  .map(pair => pair.split('/') as [british: string, american: string]);

const AMERICAN_BY_BRITISH = new Map(SPELLING_PAIRS);
const BRITISH_BY_AMERICAN = new Map(
  SPELLING_PAIRS.map(([british, american]) => [american, british]),
);

// Restricting the suffix keeps mom from applying to "moment".
const SUFFIX = '(?:s|e?d|ing|ers?|es|a|c|ful|less|ite|able|hood|y)?\\b';
const BRITISH_WORD = new RegExp(
  `\\b(?:${[...AMERICAN_BY_BRITISH.keys()].join('|')})(?=${SUFFIX})`,
  'g',
);
const AMERICAN_WORD = new RegExp(
  `\\b(?:${[...BRITISH_BY_AMERICAN.keys()].join('|')})(?=${SUFFIX})`,
  'g',
);

/** `text` must be normalized. */
export function convertToAmerican(text: string): string {
  return text
    .replace(BRITISH_WORD, word => AMERICAN_BY_BRITISH.get(word) ?? word)
    .replace(/([a-z]{3})is(?=(?:e[sd]?|ing|ations?)\b)/g, '$1iz');
}

/** `text` must be normalized. */
export function convertToBritish(text: string): string {
  return text
    .replace(AMERICAN_WORD, word => BRITISH_BY_AMERICAN.get(word) ?? word)
    .replace(/([a-z]{3})iz(?=(?:e[sd]?|ing|ations?)\b)/g, '$1is');
}
