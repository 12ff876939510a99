export const NAME_MAX_LENGTH = 120;
export const NOTE_MAX_LENGTH = 4000;

export const REMINDER_RADIUS_MIN_M = 100;
export const REMINDER_RADIUS_MAX_M = 1000;
export const REMINDER_RADIUS_DEFAULT_M = 200;

export const DUPLICATE_DISTANCE_M = 50;

export const TEXT_SCALE_MIN = 0.85;
export const TEXT_SCALE_MAX = 1.5;
export const TEXT_SCALE_STEP = 0.05;
export const TEXT_SCALE_DEFAULT = 1;
/** Upper bound of the app's text scale multiplied by the system font scale. */
export const EFFECTIVE_TEXT_SCALE_MAX = 2;
