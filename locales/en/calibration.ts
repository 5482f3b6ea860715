export const calibration = {};
