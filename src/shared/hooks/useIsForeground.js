import { useSelector } from 'react-redux';
import { api } from '../api';

export function useIsForeground() {
  return useSelector((state) => state[api.reducerPath].config.focused);
}
