import { useState } from 'react';

import { getErrorMessage } from '@/api';
import { useServices } from '@/services';
import { playErrorHaptic } from '@/utils/haptics';
import type { UploadFile } from '@/utils/uploadFile';

interface FileUpload {
  chooseFile: () => Promise<void>;
  isUploading: boolean;
  errorMessage: string | null;
  clearError: () => void;
}

/** Passes the file that the user picks to `uploadFile`, and tracks that request. */
export function useFileUpload(uploadFile: (file: UploadFile) => Promise<void>): FileUpload {
  const { pickFile, crashReporter } = useServices();
  const [isUploading, setIsUploading] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function chooseFile(): Promise<void> {
    try {
      const file = await pickFile();
      if (!file) return;
      setIsUploading(true);
      await uploadFile(file);
    } catch (error) {
      if (error instanceof Error) crashReporter.recordError(error);
      playErrorHaptic();
      setErrorMessage(getErrorMessage(error));
    }
    setIsUploading(false);
  }

  return { chooseFile, isUploading, errorMessage, clearError: () => setErrorMessage(null) };
}
