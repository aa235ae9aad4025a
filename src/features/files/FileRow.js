import { ListRow } from '../../shared/ui';
import { FILE_TYPES } from './fileTypes';

/** A ListRow with the icon of `fileType`. */
export function FileRow({ fileType, ...rowProps }) {
  const { icon, tone } = FILE_TYPES[fileType];
  return <ListRow icon={icon} tone={tone} {...rowProps} />;
}
