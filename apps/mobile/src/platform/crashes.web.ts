// Crashlytics has no web version. React logs a crash to the browser's console.
export const startCrashReports = (): void => {}

export const reportCrash = (_error: Error): void => {}
