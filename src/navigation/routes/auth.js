import { PasswordResetScreen } from '../../screens/auth/PasswordResetScreen';
import { SignInScreen } from '../../screens/auth/SignInScreen';
import { SIGNED_OUT } from '../roles';

export const authRoutes = [
  { name: 'SignIn', component: SignInScreen, path: '', roles: [SIGNED_OUT] },
  { name: 'PasswordReset', component: PasswordResetScreen, path: 'reset', roles: [SIGNED_OUT] },
];
