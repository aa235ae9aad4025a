import { i18n } from '../../shared/i18n';

const BYTES_PER_KILOBYTE = 1024;
const BYTES_PER_MEGABYTE = 1024 * 1024;
export const MAX_FILE_MEGABYTES = 20;

export const FILE_TYPES = {
  pdf: { pattern: /\.pdf$/i, mimeTypes: ['application/pdf'], icon: 'file-pdf-box', tone: 'pink' },
  docx: {
    pattern: /\.docx$/i,
    mimeTypes: ['application/vnd.openxmlformats-officedocument.wordprocessingml.document'],
    icon: 'file-word-outline',
    tone: 'blue',
  },
  jpg: { pattern: /\.jpe?g$/i, mimeTypes: ['image/jpeg'], icon: 'image-outline', tone: 'purple' },
  png: { pattern: /\.png$/i, mimeTypes: ['image/png'], icon: 'image-outline', tone: 'purple' },
  csv: {
    pattern: /\.(csv|tsv|txt)$/i,
    // Android file providers report a CSV file under any of these types.
    mimeTypes: [
      'text/csv',
      'text/comma-separated-values',
      'text/plain',
      'application/csv',
      'application/octet-stream',
      'application/vnd.ms-excel',
    ],
    icon: 'file-delimited-outline',
    tone: 'purple',
  },
};

/** Returns the key of FILE_TYPES that the extension of `fileName` names, if any. */
export function findFileType(fileName) {
  return Object.keys(FILE_TYPES).find((fileType) => FILE_TYPES[fileType].pattern.test(fileName));
}

/** "320 KB" or "1,4 MB". Rounds up, so that a file over the limit never reads as the limit. */
export function formatFileSize(sizeBytes) {
  if (sizeBytes < BYTES_PER_MEGABYTE) return `${Math.ceil(sizeBytes / BYTES_PER_KILOBYTE)} KB`;
  const megabytes = Math.ceil((sizeBytes * 10) / BYTES_PER_MEGABYTE) / 10;
  return `${String(megabytes).replace('.', ',')} MB`;
}

/** Returns why a PickedFile cannot be uploaded as one of `fileTypes`, or null if it can. */
export function findFileError({ name, sizeBytes }, fileTypes) {
  if (!fileTypes.includes(findFileType(name)))
    return i18n.t('files.wrongType', { name, types: fileTypes.join(', ').toUpperCase() });
  if (!sizeBytes) return i18n.t('files.unreadable');
  if (sizeBytes <= MAX_FILE_MEGABYTES * BYTES_PER_MEGABYTE) return null;
  const size = formatFileSize(sizeBytes);
  return i18n.t('files.tooLarge', { name, size, limit: MAX_FILE_MEGABYTES });
}
