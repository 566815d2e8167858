import type { Region } from '../../src/domain/pack';

export type ByRegion<Value> = Record<Region, Value>;

const REGION_MARKUP = /<([^<>|]*)\|([^<>|]*)>/g;

export function mapRegions<Value>(getValue: (region: Region) => Value): ByRegion<Value> {
  return { bangladesh: getValue('bangladesh'), westBengal: getValue('westBengal') };
}

/** Like `mapRegions`, but undefined unless both regions have a value. */
export function requireRegions<Value>(
  getValue: (region: Region) => Value | undefined,
): ByRegion<Value> | undefined {
  const { bangladesh, westBengal } = mapRegions(getValue);
  return bangladesh && westBengal ? { bangladesh, westBengal } : undefined;
}

/** Replaces each `<Bangladesh|West Bengal>` with the side of `region`. */
export function selectRegionText(text: string, region: Region): string {
  return text
    .replace(REGION_MARKUP, region === 'bangladesh' ? '$1' : '$2')
    .replace(/\s+/g, ' ')
    .replace(/ (?=[।?!,.])/g, '')
    .trim();
}

export function hasValidRegionMarkup(text: string): boolean {
  return !/[<>|]/.test(text.replace(REGION_MARKUP, ''));
}

/** Returns the Bangladesh fields, plus a West Bengal variant if it differs. */
export function mergeRegions<Fields extends object>({
  bangladesh,
  westBengal,
}: ByRegion<Fields>): Fields & { regionalVariant?: Fields & { region: Region } } {
  if (JSON.stringify(bangladesh) === JSON.stringify(westBengal)) return bangladesh;
  return { ...bangladesh, regionalVariant: { ...westBengal, region: 'westBengal' } };
}
