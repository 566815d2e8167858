import { compileSentence, createWord, type FixtureOptions, GLOSSARY_FILE } from './fixtureCourse';

const TUMI = createWord('tumi/তুমি/tumi', 'you', { partOfSpeech: 'pronoun' });

function listLabels(script: string, options?: FixtureOptions) {
  return compileSentence(script, options).tokens?.map(token => token?.inflection);
}

describe('inflection labels', () => {
  it('labels only the inflected token of a phrase', () => {
    expect(listLabels('অপেক্ষা করব।')).toEqual([undefined, 'future with ami']);
  });

  it('gives no label to the separated first half of a phrase', () => {
    expect(listLabels('অপেক্ষা আমি করব।')?.[0]).toBeUndefined();
  });

  it('names each tense and pronoun of a shared form once', () => {
    expect(listLabels('করবেন।')).toEqual(['future or request with apni or tini']);
  });

  it('puts the conditional before the simple past', () => {
    expect(listLabels('করলে।')).toEqual(['“if” form, or simple past with tumi']);
  });

  it('omits the habitual past from a sentence without tumi', () => {
    expect(listLabels('আমি করতে।')?.[1]).toBe('“to” form');
  });

  it('puts the infinitive before the habitual past in a sentence with tumi', () => {
    expect(listLabels('তুমি করতে।', { words: [TUMI] })?.[1]).toBe(
      '“to” form, or “used to” past with tumi',
    );
  });

  it('keeps the habitual past at the end of a question without a subject', () => {
    expect(listLabels('করতে?')?.[0]).toContain('“used to” past');
  });

  it('names a clitic once, after the inflection', () => {
    expect(listLabels('করবেই।')).toEqual(['future with he/she or tumi, emphatic']);
  });

  describe('of a form with its own gloss', () => {
    const forms = [{ word: 'kora', script: 'করব', romanization: 'korbo', english: 'will do' }];
    const options = { files: { [GLOSSARY_FILE]: { forms } } };

    it('omits the label', () => {
      expect(listLabels('করব।', options)).toEqual([undefined]);
    });

    it('names only a clitic', () => {
      expect(listLabels('করবই।', options)).toEqual(['emphatic']);
    });
  });
});
