export const ABILITY_LEVELS = [1, 2, 3, 4, 5] as const;
export const DEFAULT_ABILITY = 3;
