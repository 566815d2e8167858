export { attachClitics } from './clitics';
export { createMorphology, type Morphology } from './createMorphology';
export { inflectNominal } from './nominals';
export type { InflectedForm } from './types';
