import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { calculateContrast, MIN_TEXT_CONTRAST } from './contrast';

type Element = typeof screen.root;

const BENGALI_LETTER = /\p{Script=Bengali}/u;
const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;

const isHost = (element: Element) => typeof element.type === 'string';
const getStyle = (element: Element) => StyleSheet.flatten(element.props.style) ?? {};
const getLabel = ({ props }: Element): string | undefined =>
  props['aria-label'] ?? props.accessibilityLabel;
const getOwnText = (element: Element) =>
  element.children.filter(child => typeof child === 'string').join('');

function getText(element: Element): string {
  return element.children
    .map(child => (typeof child === 'string' ? child : getText(child)))
    .join('');
}

/** Returns the first defined value on `element` or a host ancestor. */
function findInheritedValue(
  element: Element | null,
  getValue: (element: Element) => string | undefined,
): string | undefined {
  if (!element) return undefined;
  return (
    (isHost(element) ? getValue(element) : undefined) ??
    findInheritedValue(element.parent, getValue)
  );
}

function checkControl(element: Element): string[] {
  const { onClick, accessibilityLabel, accessibilityRole } = element.props;
  const role = element.props.role ?? accessibilityRole;
  if (!onClick && role !== 'switch' && role !== 'searchbox') return [];
  // Switch passes `aria-label` on unchanged, and its native view reads only `accessibilityLabel`.
  const name = role === 'switch' ? accessibilityLabel : (getLabel(element) ?? getText(element));
  if (!LETTER_OR_DIGIT.test(name ?? '')) return [`A control with role "${role}" has no name`];
  return role ? [] : [`Control "${name}" has no role`];
}

function checkLanguage(element: Element): string[] {
  const text = getLabel(element) ?? getOwnText(element);
  if (!BENGALI_LETTER.test(text)) return [];
  const language = findInheritedValue(element, ({ props }) => props.accessibilityLanguage);
  return language === 'bn' ? [] : [`"${text}" is not marked as Bengali`];
}

function isOnGradient({ type, parent }: Element): boolean {
  return type === LinearGradient || (parent !== null && isOnGradient(parent));
}

/** Text on a gradient is checked by the palette's contrast test. */
function checkContrast(element: Element): string[] {
  const text = getOwnText(element);
  if (text === '') return [];
  if (String(element.type) !== 'Text') return [`"${text}" is outside Text, an error on a phone`];
  if (isOnGradient(element)) return [];
  const color = findInheritedValue(element, host => getStyle(host).color)!;
  const background = findInheritedValue(element, host => {
    const { backgroundColor } = getStyle(host);
    return backgroundColor === 'transparent' ? undefined : backgroundColor;
  })!;
  const isLegible = calculateContrast(color, background) >= MIN_TEXT_CONTRAST;
  return isLegible
    ? []
    : [`"${text}" in ${color} on ${background} is below ${MIN_TEXT_CONTRAST}:1`];
}

/** Checks the roles, names, language and text contrast of what a screen reader can reach. */
export function findAccessibilityViolations(): string[] {
  const cache = new WeakMap<Element, boolean>();
  return screen.root
    .findAll(element => isHost(element) && !isHiddenFromAccessibility(element, { cache }))
    .flatMap(element => [
      ...checkControl(element),
      ...checkLanguage(element),
      ...checkContrast(element),
    ]);
}
