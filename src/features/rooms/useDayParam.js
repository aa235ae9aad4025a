import { useNavigation, useRoute } from '@react-navigation/native';
import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';

function isValidDay(text = '') {
  const date = parseISO(text);
  return isValid(date) && format(date, 'yyyy-MM-dd') === text;
}

/** Like useState, for the route parameter `day`. A missing or invalid parameter gives undefined. */
export function useDayParam() {
  const navigation = useNavigation();
  const day = useRoute().params?.day;
  return [isValidDay(day) ? day : undefined, (nextDay) => navigation.setParams({ day: nextDay })];
}
