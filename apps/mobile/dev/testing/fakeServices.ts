import { randomUUID } from 'node:crypto';
import type { ApiClient } from '@chalkline/api';
import type { Report } from '@chalkline/reports';
import { createMemoryStorage } from '@chalkline/sync/dev';
import type { PickedFile, Services } from '@/services/types';
import { BrowserDatePicker } from '../browser/BrowserDatePicker';
import { createFakeAudio, createFakeVolume, type FakeAudio, type FakeVolume } from './fakeAudio';

export interface FakeServices extends Services {
  audio: FakeAudio;
  volume: FakeVolume;
  /** Every report that was rendered to a PDF. */
  createdReports: Report[];
  /** The content of every text file that was created. */
  createdTexts: string[];
  /** The files that the picker returns, one for each call. With none left, it is cancelled. */
  filesToPick: PickedFile[];
  setOnline: (isOnline: boolean) => void;
}

/** Time follows Jest's fake timers. */
export function createFakeServices(api: ApiClient): FakeServices {
  const createdReports: Report[] = [];
  const createdTexts: string[] = [];
  const filesToPick: PickedFile[] = [];
  const networkListeners = new Set<(isOnline: boolean) => void>();
  let isOnline = true;
  return {
    createdReports,
    createdTexts,
    filesToPick,
    setOnline(value) {
      isOnline = value;
      for (const listener of networkListeners) listener(value);
    },
    api,
    storage: createMemoryStorage(),
    getNow: () => Date.now(),
    generateId: randomUUID,
    network: {
      subscribe(listener) {
        networkListeners.add(listener);
        listener(isOnline);
        return () => networkListeners.delete(listener);
      },
    },
    liveUpdates: { subscribe: () => () => {} },
    openUrl: jest.fn(async () => {}),
    triggerHaptic: jest.fn(),
    audio: createFakeAudio(),
    volume: createFakeVolume(),
    printer: {
      createPdf: async (report, fileName) => {
        createdReports.push(report);
        return fileName;
      },
      printPdf: jest.fn(async () => {}),
    },
    fileSharing: {
      createTextFile: async (text, fileName) => {
        createdTexts.push(text);
        return fileName;
      },
      shareFile: jest.fn(async () => {}),
    },
    pickFile: async (assertSize) => {
      const file = filesToPick.shift() ?? null;
      if (file) assertSize(file.bytes.length);
      return file;
    },
    DatePicker: BrowserDatePicker,
  };
}
