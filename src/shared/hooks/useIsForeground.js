import { useSelector } from 'react-redux';
import { api } from '../../shared/api';

export function useIsForeground() {
  return useSelector((state) => state[api.reducerPath].config.focused);
}
