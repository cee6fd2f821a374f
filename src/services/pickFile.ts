import type { UploadFile } from '@/utils/uploadFile';

/** Opens the system file picker. Resolves to null if the user cancels. */
export type PickFile = () => Promise<UploadFile | null>;
