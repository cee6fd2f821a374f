/** Opens the system share sheet with a file named `fileName` that holds `content` as UTF-8. */
export type ShareCsvFile = (fileName: string, content: string) => Promise<void>;
