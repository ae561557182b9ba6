interface DurationFormat {
  fractionDigits?: number;
  /** Pads the minutes to two digits, as a running clock does. */
  padMinutes?: boolean;
}

/** Formats a non-negative `durationS` as m:ss, or as h:mm:ss from one hour. */
export function formatDuration(
  durationS: number,
  { fractionDigits = 0, padMinutes = false }: DurationFormat = {},
): string {
  const scale = 10 ** fractionDigits;
  const roundedS = Math.round(durationS * scale) / scale;
  const hours = Math.floor(roundedS / 3600);
  const minutes = String(Math.floor(roundedS / 60) % 60);
  const seconds = roundedS % 60;
  const secondsText = (seconds < 10 ? '0' : '') + seconds.toFixed(fractionDigits);
  if (hours > 0) return `${hours}:${minutes.padStart(2, '0')}:${secondsText}`;
  return `${padMinutes ? minutes.padStart(2, '0') : minutes}:${secondsText}`;
}
