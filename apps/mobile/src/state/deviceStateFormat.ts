export const DEVICE_STATE_KEY = 'chalkline/deviceState';

const FORMAT_VERSION = 1;

export function serializeDeviceState(slices: object): string {
  return JSON.stringify({ formatVersion: FORMAT_VERSION, slices });
}

export function parseDeviceState(text: string): object {
  const { formatVersion, slices } = JSON.parse(text) as { formatVersion: number; slices: object };
  if (formatVersion !== FORMAT_VERSION) {
    throw new Error(
      `Unsupported device state formatVersion=${formatVersion}, expected ${FORMAT_VERSION}`,
    );
  }
  return slices;
}
