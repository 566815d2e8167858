import { compileSentence, createWord, GLOSSARY_FILE } from './fixtureCourse';

describe('sentence compilation', () => {
  it('assembles the romanization from the lexicon', () => {
    const { sentence } = compileSentence('রিনা, আমি চা করব।');
    expect(sentence?.romanization).toBe('rina, ami cha korbo.');
  });

  it('adds a West Bengal variant for region markup', () => {
    expect(compileSentence('<পানি|জল>?').sentence).toMatchObject({
      script: 'পানি?',
      regionalVariant: { region: 'westBengal', script: 'জল?', romanization: 'jôl?' },
    });
  });

  it('attaches punctuation across an empty side of the markup', () => {
    expect(compileSentence('চা <করব|>?').sentence?.regionalVariant?.script).toBe('চা?');
  });

  it('rejects a form of the other region', () => {
    expect(compileSentence('পানি।').causes).toEqual([
      expect.stringContaining('"পানি" is the bangladesh form of pani'),
    ]);
  });

  it('reports every unknown token', () => {
    expect(compileSentence('আম করবো।').causes).toEqual([
      expect.stringContaining('Unknown token "আম"'),
      expect.stringContaining('Unknown token "করবো"'),
    ]);
  });

  it('matches the longest phrase first', () => {
    const { tokens } = compileSentence('অপেক্ষা করব।');
    expect(tokens?.map(token => token?.wordId)).toEqual(['opekkha_kora', 'opekkha_kora']);
  });

  it('breaks a phrase at a hint that names another word', () => {
    expect(compileSentence('অপেক্ষা করব@kora।').tokens?.[1]?.wordId).toBe('kora');
  });

  it('resolves the separated first half of a phrase to the phrase', () => {
    expect(compileSentence('অপেক্ষা আমি করব।').tokens?.[0]).toMatchObject({
      wordId: 'opekkha_kora',
      romanization: 'ôpekkha',
    });
  });

  it('lists the hints of an ambiguous form', () => {
    expect(compileSentence('করে।').causes).toEqual([expect.stringMatching(/@kôre .* @kore /)]);
  });

  it('keeps a form ambiguous when its hint names only the word', () => {
    expect(compileSentence('করে@kora।').causes).toEqual([expect.stringContaining('ambiguous')]);
  });

  it('selects a reading by romanization', () => {
    expect(compileSentence('করে@kore।').sentence?.romanization).toBe('kore.');
  });

  it('resolves a clitic to its host word', () => {
    expect(compileSentence('আমিও।').tokens).toMatchObject([
      { wordId: 'ami', romanization: 'amio' },
    ]);
  });

  it('takes the meaning of a glossary token from its entry', () => {
    expect(compileSentence('গ্লাস।').tokens?.[0]?.english).toBe('glass');
  });

  it('prefers a word to a glossary entry', () => {
    const words = [createWord('glas/গ্লাস/glas', 'tumbler')];
    expect(compileSentence('গ্লাস।', { words }).tokens?.[0]?.wordId).toBe('glas');
  });

  it('selects a glossary entry by hint', () => {
    const words = [createWord('glas/গ্লাস/glas', 'tumbler')];
    expect(compileSentence('গ্লাস@glossary।', { words }).tokens?.[0]?.english).toBe('glass');
  });

  it('lets a listed form override the generated one', () => {
    const forms = [{ word: 'kora', script: 'করব', romanization: 'korbo', english: 'will do' }];
    const { tokens } = compileSentence('করব।', { files: { [GLOSSARY_FILE]: { forms } } });
    expect(tokens?.[0]?.english).toBe('will do');
  });

  it('adds a used form to its word', () => {
    const word = compileSentence('করব।').pack.words.find(({ id }) => id === 'kora');
    expect(word?.forms).toEqual([{ script: 'করব', romanization: 'korbo' }]);
  });
});
