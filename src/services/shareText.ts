/** Opens the system share sheet with `message`. */
export type ShareText = (message: string) => Promise<void>;
