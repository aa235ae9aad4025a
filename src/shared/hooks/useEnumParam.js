import { useNavigation, useRoute } from '@react-navigation/native';

/**
 * Like useState, for the route parameter `name`, so that a link can select one of `values`.
 * A missing or invalid parameter gives `values[0]`.
 */
export function useEnumParam(name, values) {
  const navigation = useNavigation();
  const value = useRoute().params?.[name];
  return [
    values.includes(value) ? value : values[0],
    (nextValue) => navigation.setParams({ [name]: nextValue }),
  ];
}
