import { findSyntaxErrorLines } from '../nativeSyntax';

it.each([
  ['swift', 'func run() { print(1) }\n'],
  ['kotlin', 'fun run() { print(1) }\n'],
] as const)('accepts valid %s', (language, source) => {
  expect(findSyntaxErrorLines(language, source)).toEqual([]);
});

it.each([
  ['swift', 'func run() { print(1 }\n'],
  ['kotlin', 'fun run() { print(1 }\n'],
] as const)('reports a missing parenthesis in %s', (language, source) => {
  expect(findSyntaxErrorLines(language, source)).toContain(1);
});
