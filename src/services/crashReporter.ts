export interface CrashReporter {
  recordError: (error: Error) => void;
  /** Attaches `userId` to later reports; `null` detaches it. */
  setUserId: (userId: string | null) => void;
}
