import { useNavigation, useRoute } from '@react-navigation/native';

const MONTH_PATTERN = /^20\d\d-(0[1-9]|1[0-2])$/;

/** Like useState, for the route parameter `month`. A link's invalid month gives `defaultMonth`. */
export function useMonthParam(defaultMonth) {
  const navigation = useNavigation();
  const month = useRoute().params?.month;
  return [
    MONTH_PATTERN.test(month) ? month : defaultMonth,
    (value) => navigation.setParams({ month: value }),
  ];
}
