export { FormSheet } from './FormSheet';
export { MenuSheet, type MenuItem } from './MenuSheet';
export { Sheet } from './Sheet';
export { useCloseSheet } from './sheetContext';
export { SheetHost } from './SheetHost';
export { TextInputSheet } from './TextInputSheet';
export { useSheets } from './useSheets';
