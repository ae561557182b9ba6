export { usePrintClassRecords } from './usePrintClassRecords';
