import { useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

const FRAME_COUNT = 9;
const FRAME_DURATION_MS = 75;

interface NameAnimation {
  /** Undefined while the animation is not running. */
  currentName: string | undefined;
  start: (names: readonly string[]) => void;
}

/** Cycles through a few names before a draw is shown, unless the phone reduces motion. */
export function useNameAnimation(): NameAnimation {
  const isMotionReduced = useReducedMotion();
  const [remainingNames, setRemainingNames] = useState<readonly string[]>([]);
  useEffect(() => {
    if (remainingNames.length === 0) return;
    const timeout = setTimeout(() => setRemainingNames(remainingNames.slice(1)), FRAME_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [remainingNames]);
  return {
    currentName: remainingNames[0],
    start: (names) => setRemainingNames(isMotionReduced ? [] : names.slice(0, FRAME_COUNT)),
  };
}
