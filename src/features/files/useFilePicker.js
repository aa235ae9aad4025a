import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../shared/config/services';
import { FILE_TYPES, findFileError } from './fileTypes';

/**
 * Holds either a picked `file` of one of `fileTypes`, or the `errorMessage` that refuses it.
 * `onAccepted(file)` is called with each file that is not refused.
 */
export function useFilePicker(fileTypes, { onAccepted } = {}) {
  const { t } = useTranslation();
  const { files } = useServices();
  const [selection, setSelection] = useState({});
  // The system picker rejects a second call while it is open, as on a double tap.
  const isPicking = useRef(false);

  async function pickFile() {
    if (isPicking.current) return;
    isPicking.current = true;
    try {
      const mimeTypes = fileTypes.flatMap((fileType) => FILE_TYPES[fileType].mimeTypes);
      const file = await files.pickDocument({ mimeTypes });
      if (!file) return;
      const errorMessage = findFileError(file, fileTypes);
      setSelection(errorMessage ? { errorMessage } : { file });
      if (!errorMessage) onAccepted?.(file);
    } catch {
      setSelection({ errorMessage: t('files.unreadable') });
    } finally {
      isPicking.current = false;
    }
  }

  return { ...selection, pickFile, clearFile: () => setSelection({}) };
}
