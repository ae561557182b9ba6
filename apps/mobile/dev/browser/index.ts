import type { Services } from '@/services/types';
import { browserAudio } from './audio';
import { BrowserDatePicker } from './BrowserDatePicker';
import { browserFileSharing, browserPrinter } from './documents';
import { pickBrowserFile } from './filePicker';
import { browserNetwork } from './network';

/** Stand-ins for the device services that a browser cannot run. */
export const browserServices: Partial<Services> = {
  network: browserNetwork,
  audio: browserAudio,
  printer: browserPrinter,
  fileSharing: browserFileSharing,
  pickFile: pickBrowserFile,
  DatePicker: BrowserDatePicker,
};
