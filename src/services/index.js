import { baseServices } from './baseServices';
import { createPushService } from './push';

export const deviceServices = { ...baseServices, push: createPushService() };
