import type { Pack } from '../../../src/domain/pack';
import type { Clip } from '../../audio/clips';
import { createPackIndex } from './packIndex';
import { renderReferenceSheet } from './referenceSheet';
import { renderUnitSheet } from './unitSheet';

export interface ReviewSheet {
  fileName: string;
  source: string;
}

/** Returns one HTML document for each unit, then one for the reference sections. */
export function buildReviewSheets(pack: Pack, clips: Clip[]): ReviewSheet[] {
  const index = createPackIndex(pack, clips);
  return [
    ...pack.units.map(unit => ({
      fileName: `unit-${String(unit.order).padStart(2, '0')}.html`,
      source: renderUnitSheet(pack, index, unit).source,
    })),
    { fileName: 'reference.html', source: renderReferenceSheet(pack, index).source },
  ];
}
