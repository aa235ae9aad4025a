import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../shared/config/services';
import { FILE_TYPES, findFileError } from './printFiles';

const MIME_TYPES = Object.values(FILE_TYPES).map(({ mimeType }) => mimeType);

/** Holds either the picked `file` or the `errorMessage` that refuses it. */
export function usePrintFile() {
  const { t } = useTranslation();
  const { files } = useServices();
  const [selection, setSelection] = useState({});
  // The system picker rejects a second call while it is open, as on a double tap.
  const isPicking = useRef(false);

  async function pickFile() {
    if (isPicking.current) return;
    isPicking.current = true;
    try {
      const file = await files.pickDocument({ mimeTypes: MIME_TYPES });
      if (!file) return;
      const errorMessage = findFileError(file);
      setSelection(errorMessage ? { errorMessage } : { file });
    } catch {
      setSelection({ errorMessage: t('printing.file.unreadable') });
    } finally {
      isPicking.current = false;
    }
  }

  return { ...selection, pickFile, clearFile: () => setSelection({}) };
}
