export { KeypadSheet } from './KeypadSheet';
export { NumericKeypad } from './NumericKeypad';
export { ValueEntryList } from './ValueEntryList';
export type { ValueEntry } from './ValueEntryRow';
