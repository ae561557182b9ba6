import type { ApiClient } from '@chalkline/api';
import type { SoundSchedule } from '@chalkline/domain';
import type { Report } from '@chalkline/reports';
import type { KeyValueStorage } from '@chalkline/sync';
import type { ComponentType } from 'react';

export interface NetworkMonitor {
  /** Calls `listener` with the current state and on each change. Returns the unsubscribe function. */
  subscribe: (listener: (isOnline: boolean) => void) => () => void;
}

export interface LiveUpdates {
  /** Calls `onChange` when the server may hold new rows. Returns the unsubscribe function. */
  subscribe: (token: string, onChange: () => void) => () => void;
}

export interface Printer {
  /** Renders `report` to a PDF file and returns its URI. */
  createPdf: (report: Report, fileName: string) => Promise<string>;
  /** Resolves when printed or cancelled; rejects when no print service is available. */
  printPdf: (uri: string, orientation: Report['orientation']) => Promise<void>;
}

export interface FileSharing {
  /** Writes a temporary file and returns its URI. */
  createTextFile: (text: string, fileName: string) => Promise<string>;
  shareFile: (uri: string, mimeType: string) => Promise<void>;
}

/** The offsets of `beeps` are positions in the track. */
export interface TrackRequest extends SoundSchedule {
  /** Shown on the lock screen. */
  title: string;
}

export interface AudioTrack {
  getPositionS: () => number;
  isPlaying: () => boolean;
  /** Resolves once playback has begun, and rejects when it cannot, as during a call. */
  playFrom: (positionS: number) => Promise<void>;
  pause: () => void;
  /** Calls `listener` during playback and when it stops. Returns the unsubscribe function. */
  subscribe: (listener: () => void) => () => void;
  /** Stops playback and deletes the track's file. */
  release: () => void;
}

export interface AudioService {
  /** Renders the beeps to one track, which can play in the background beside other tracks. */
  loadTrack: (request: TrackRequest) => Promise<AudioTrack>;
}

export interface VolumeMonitor {
  /** Calls `listener` with the current state and on each change. Returns the unsubscribe function. */
  subscribe: (listener: (isMuted: boolean) => void) => () => void;
}

export interface PickedFile {
  name: string;
  bytes: Uint8Array;
}

/** Resolves to null when cancelled. `assertSize` runs before the file is read, and may throw. */
export type PickFile = (assertSize: (byteCount: number) => void) => Promise<PickedFile | null>;

export interface DatePickerProps {
  label: string;
  /** YYYY-MM-DD. */
  value: string;
  onSelect: (value: string) => void;
  onCancel: () => void;
}

/** Everything that the app needs from the device and the network. */
export interface Services {
  api: ApiClient;
  storage: KeyValueStorage;
  /** Epoch milliseconds. */
  getNow: () => number;
  generateId: () => string;
  network: NetworkMonitor;
  liveUpdates: LiveUpdates;
  openUrl: (url: string) => Promise<unknown>;
  triggerHaptic: () => void;
  audio: AudioService;
  volume: VolumeMonitor;
  printer: Printer;
  fileSharing: FileSharing;
  pickFile: PickFile;
  /** Rendered by the sheet host while a date is being chosen. */
  DatePicker: ComponentType<DatePickerProps>;
}
