import { api } from '../../shared/api';

export const { useRegisterPushTokenMutation } = api;
