import { api } from '../../shared/api';

export const { useSignInMutation, useRequestPasswordResetMutation } = api;
