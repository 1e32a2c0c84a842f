// Effects that run for the life of the app, whatever screen is open.
export function useAppEffects() {}
