import type { CsvFile } from '@/api';

/** Opens the system share sheet with `file`. */
export type ShareCsvFile = (file: CsvFile) => Promise<void>;
