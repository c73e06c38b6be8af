/** Leaves a trace in the device's own log (Console on iOS, logcat on Android). Nothing is sent anywhere. */
export const logError = (what: string, error: unknown): void => console.error(what, error);
