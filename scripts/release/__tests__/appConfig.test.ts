import { parseContentPackUrl } from '../../../app.config';

describe('parseContentPackUrl', () => {
  it.each([undefined, ''])('treats %p as not configured', value => {
    expect(parseContentPackUrl(value)).toBeUndefined();
  });

  it('accepts an HTTPS URL', () => {
    expect(parseContentPackUrl('https://example.com/pack.json')).toBe(
      'https://example.com/pack.json',
    );
  });

  it.each([
    'http://example.com/pack.json',
    'https://example.com/pack.json?id=1',
    'https://user@example.com/pack.json',
    'https://:password@example.com/pack.json',
    'pack.json',
  ])('rejects %s', value => {
    expect(() => parseContentPackUrl(value)).toThrow('EKTU_CONTENT_PACK_URL');
  });
});
