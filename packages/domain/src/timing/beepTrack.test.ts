import { describe, expect, test } from 'vitest';
import { LEAD_IN_S, prependLeadIn, type Beep } from './beeps';
import { renderBeepTrack } from './beepTrack';
import { buildCountdownBeeps } from './countdown';
import { buildBeepSchedule } from './speedTest';

const MARKER_HZ = 1500;
const STAGE_HZ = 2500;

function decodeTrack(beeps: Beep[]) {
  const file = Buffer.concat([...renderBeepTrack(prependLeadIn(beeps))]);
  const samples = new Int16Array(file.buffer, file.byteOffset + 44, file.readUInt32LE(40) / 2);
  return { file, samples, sampleRateHz: file.readUInt32LE(24) };
}

/**
 * Returns the elapsed time at which each sound of 20 ms or more begins. A notch filter removes
 * `ignoredHz` first, so that a sound is found under another one.
 */
function findOnsets({ samples, sampleRateHz }: ReturnType<typeof decodeTrack>, ignoredHz: number) {
  const coefficient = 2 * Math.cos((2 * Math.PI * ignoredHz) / sampleRateHz);
  const sounds: { firstIndex: number; lastIndex: number }[] = [];
  for (let index = 2; index < samples.length; index++) {
    const filtered = samples[index]! - coefficient * samples[index - 1]! + samples[index - 2]!;
    if (Math.abs(filtered) < 2000) continue;
    const sound = sounds.at(-1);
    if (sound && index - sound.lastIndex <= 4) sound.lastIndex = index;
    else sounds.push({ firstIndex: index, lastIndex: index });
  }
  return sounds
    .filter(({ firstIndex, lastIndex }) => lastIndex - firstIndex >= 0.02 * sampleRateHz)
    .map(({ firstIndex }) => firstIndex / sampleRateHz - LEAD_IN_S);
}

const findMissingBeeps = (beeps: Beep[], onsets: number[]) =>
  beeps.filter(({ offsetS }) => !onsets.some((onsetS) => Math.abs(onsetS - offsetS) <= 0.001));

describe.each(['prog1', 'prog2'] as const)('the track of %s', (protocol) => {
  const beeps = buildBeepSchedule(protocol);
  const track = decodeTrack(beeps);
  const markers = beeps.filter(({ kind }) => kind === 'marker');

  test('has every marker within 1 ms of its exact time', () => {
    expect(findMissingBeeps(markers, findOnsets(track, STAGE_HZ))).toEqual([]);
  });

  test('has the start, every stage and the end within 1 ms of their exact times', () => {
    const signals = beeps.filter(({ kind }) => kind !== 'marker');
    expect(findMissingBeeps(signals, findOnsets(track, MARKER_HZ))).toEqual([]);
  });

  test('has no marker that the schedule lacks', () => {
    const endS = beeps.at(-1)!.offsetS;
    const onsets = findOnsets(track, STAGE_HZ).filter((onsetS) => onsetS > 1 && onsetS < endS);
    expect(onsets).toHaveLength(markers.filter(({ offsetS }) => offsetS < endS).length);
  });
});

test('the lead-in sounds 3, 2 and 1 seconds before the start', () => {
  const onsets = findOnsets(decodeTrack([{ offsetS: 0, kind: 'start' }]), STAGE_HZ);
  expect(onsets.map((onsetS) => Math.round(onsetS * 100) / 100)).toEqual([-3, -2, -1, 0]);
});

test('the header states the size of the file', () => {
  const { file } = decodeTrack(buildBeepSchedule('run6'));
  expect(file.readUInt32LE(4) + 8).toBe(file.length);
});

test('no chunk of a 2-hour track exceeds 500 kB', () => {
  let maxChunkSize = 0;
  for (const chunk of renderBeepTrack(buildCountdownBeeps({ workS: 60, restS: 60, rounds: 60 }))) {
    maxChunkSize = Math.max(maxChunkSize, chunk.length);
  }
  expect(maxChunkSize).toBeLessThan(500_000);
});
