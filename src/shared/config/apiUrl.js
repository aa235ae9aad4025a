import Constants from 'expo-constants';

export function getApiUrl() {
  const apiUrl = Constants.expoConfig.extra?.apiUrl;
  if (!apiUrl) throw new Error('extra.apiUrl is missing: set API_URL when building the app');
  return apiUrl;
}
