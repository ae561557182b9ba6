import type { Beep, BeepKind } from './beeps';

const TRACK_SAMPLE_RATE_HZ = 8_000;

const BYTES_PER_SAMPLE = 2;
const WAV_HEADER_SIZE = 44;
const CHUNK_SAMPLE_COUNT = 30 * TRACK_SAMPLE_RATE_HZ;
const PEAK_AMPLITUDE = 32_000;
// Lets a Bluetooth speaker finish the last sound before the player is released.
const TRAILING_SILENCE_S = 0.5;

type Tone = readonly [frequencyHz: number, durationS: number];

const PAUSE: Tone = [0, 0.08];

// Phone speakers are loudest from 1 to 3 kHz. Each tone spans whole cycles, so it ends with no click.
// oxfmt-ignore
const TONES_BY_KIND: Record<BeepKind, readonly Tone[]> = {
  leadIn: [[1000, 0.15]],
  start: [[2000, 0.8]],
  marker: [[1500, 0.3]],
  stage: [[2500, 0.16], PAUSE, [2500, 0.16], PAUSE, [2500, 0.16]],
  work: [[2000, 0.8]],
  rest: [[1100, 0.3], PAUSE, [1100, 0.3]],
  timeLimit: [[2800, 0.25], [2000, 0.25], [2800, 0.25], [2000, 0.25], [2800, 0.25], [2000, 0.25]],
  end: [[2400, 0.35], [1800, 0.35], [1200, 1.2]],
};

interface PositionedSound {
  startIndex: number;
  endIndex: number;
  samples: Int16Array;
  /** Below 1 when the sound overlaps another, so that their sum does not clip. */
  gain: number;
}

const toSampleCount = (durationS: number): number => Math.round(durationS * TRACK_SAMPLE_RATE_HZ);

const samplesByKind = new Map<BeepKind, Int16Array>();

function getSamples(kind: BeepKind): Int16Array {
  const samples =
    samplesByKind.get(kind) ??
    Int16Array.from(
      TONES_BY_KIND[kind].flatMap(([frequencyHz, durationS]) =>
        Array.from(
          { length: toSampleCount(durationS) },
          (_, index) =>
            PEAK_AMPLITUDE * Math.sin((2 * Math.PI * frequencyHz * index) / TRACK_SAMPLE_RATE_HZ),
        ),
      ),
    );
  samplesByKind.set(kind, samples);
  return samples;
}

/** Requires `beeps` in order, of which at most two sound at once. */
function positionSounds(beeps: readonly Beep[]): PositionedSound[] {
  const sounds: PositionedSound[] = [];
  let lastEndingSound: PositionedSound | undefined;
  for (const { offsetS, kind } of beeps) {
    const samples = getSamples(kind);
    const startIndex = toSampleCount(offsetS);
    const sound = { startIndex, endIndex: startIndex + samples.length, samples, gain: 1 };
    if (lastEndingSound && lastEndingSound.endIndex > startIndex) {
      lastEndingSound.gain = 0.5;
      sound.gain = 0.5;
    }
    if (!lastEndingSound || sound.endIndex > lastEndingSound.endIndex) lastEndingSound = sound;
    sounds.push(sound);
  }
  return sounds;
}

export function getTrackDurationS(beeps: readonly Beep[]): number {
  const soundEndS = beeps.reduce(
    (endS, { offsetS, kind }) =>
      Math.max(endS, offsetS + getSamples(kind).length / TRACK_SAMPLE_RATE_HZ),
    0,
  );
  return soundEndS + TRAILING_SILENCE_S;
}

function buildWavHeader(sampleCount: number): Uint8Array<ArrayBuffer> {
  const header = new Uint8Array(WAV_HEADER_SIZE);
  const view = new DataView(header.buffer);
  const writeText = (offset: number, text: string): void =>
    header.set(new TextEncoder().encode(text), offset);
  const dataSize = sampleCount * BYTES_PER_SAMPLE;
  writeText(0, 'RIFF');
  view.setUint32(4, WAV_HEADER_SIZE - 8 + dataSize, true);
  writeText(8, 'WAVEfmt ');
  view.setUint32(16, 16, true); // Size of the format chunk
  view.setUint16(20, 1, true); // PCM
  view.setUint16(22, 1, true); // Channel count
  view.setUint32(24, TRACK_SAMPLE_RATE_HZ, true);
  view.setUint32(28, TRACK_SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, true);
  view.setUint16(32, BYTES_PER_SAMPLE, true);
  view.setUint16(34, BYTES_PER_SAMPLE * 8, true);
  writeText(36, 'data');
  view.setUint32(40, dataSize, true);
  return header;
}

function mixSound(chunk: Int16Array, chunkStartIndex: number, sound: PositionedSound): void {
  const firstIndex = Math.max(sound.startIndex, chunkStartIndex);
  const samples = sound.samples.subarray(
    firstIndex - sound.startIndex,
    chunkStartIndex + chunk.length - sound.startIndex,
  );
  const offset = firstIndex - chunkStartIndex;
  if (sound.gain === 1) {
    chunk.set(samples, offset);
    return;
  }
  samples.forEach((sample, index) => {
    chunk[offset + index] = (chunk[offset + index] ?? 0) + sample * sound.gain;
  });
}

/** Yields a 16-bit mono WAV file of `beeps`: its header, then 30 seconds at a time. */
export function* renderBeepTrack(beeps: readonly Beep[]): Generator<Uint8Array<ArrayBuffer>> {
  const sounds = positionSounds(beeps);
  const sampleCount = toSampleCount(getTrackDurationS(beeps));
  yield buildWavHeader(sampleCount);
  for (let startIndex = 0; startIndex < sampleCount; startIndex += CHUNK_SAMPLE_COUNT) {
    const endIndex = Math.min(sampleCount, startIndex + CHUNK_SAMPLE_COUNT);
    const chunk = new Int16Array(endIndex - startIndex);
    for (const sound of sounds) {
      if (sound.startIndex < endIndex && sound.endIndex > startIndex) {
        mixSound(chunk, startIndex, sound);
      }
    }
    yield new Uint8Array(chunk.buffer);
  }
}
