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

// Listing the suffixes keeps mom from applying to "moment".
const SUFFIXES = ['', ...'s d ed ing er ers a c ful ite ites able hood y'.split(' ')];

const COUNTERPART_BY_WORD = new Map<string, string>();
for (const [british, american] of SPELLING_PAIRS) {
  for (const suffix of SUFFIXES) {
    COUNTERPART_BY_WORD.set(british + suffix, american + suffix);
    COUNTERPART_BY_WORD.set(american + suffix, british + suffix);
  }
}

const ISE_OR_IZE = /^(.{3,}i)([sz])(e[sd]?|ing|ations?)$/;

function respellWord(word: string): string {
  const match = word.length > 5 ? ISE_OR_IZE.exec(word) : null;
  const swappedWord = match ? `${match[1]}${match[2] === 's' ? 'z' : 's'}${match[3]}` : word;
  return COUNTERPART_BY_WORD.get(word) ?? swappedWord;
}

/** Swaps British and American spellings in normalized `text`. */
export function respellText(text: string): string {
  return text.split(' ').map(respellWord).join(' ');
}
