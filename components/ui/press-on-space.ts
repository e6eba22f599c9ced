/** Props for a pressable. A phone's keyboard needs none. */
export const PRESS_ON_SPACE = {};
