import Constants from 'expo-constants';
import { deviceServices } from '../src/services';

const { hostUri, extra } = Constants.expoConfig;
// The API runs on the computer that serves the bundle.
const apiUrl = `http://${hostUri.split(':')[0]}:${extra.apiPort}`;

export const services = { ...deviceServices, apiUrl };
