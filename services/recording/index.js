export const recordingServices = {};
