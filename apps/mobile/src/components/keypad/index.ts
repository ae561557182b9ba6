export { KeypadSheet } from './KeypadSheet';
export { KeypadStepper } from './KeypadStepper';
export { NumericKeypad } from './NumericKeypad';
export { ValueEntryList } from './ValueEntryList';
export type { ValueEntry } from './ValueEntryRow';
