import Constants from 'expo-constants';
import { baseServices } from '../src/services/baseServices';
import { createFakePushService } from './fakePushService';

const { hostUri } = Constants.expoConfig;
// The API runs on the computer that serves the bundle.
const apiUrl = `http://${hostUri.split(':')[0]}:${process.env.EXPO_PUBLIC_API_PORT}`;

export const services = {
  ...baseServices,
  apiUrl,
  push: createFakePushService({ apiUrl, initialPermission: 'undetermined' }),
};
