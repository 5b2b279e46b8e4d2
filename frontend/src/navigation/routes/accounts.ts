import type { RouteTable } from '@/navigation/types';
import { ChangePasswordScreen } from '@/screens/accounts/ChangePasswordScreen';
import { EditApplicationScreen } from '@/screens/accounts/EditApplicationScreen';
import { ForgotPasswordScreen } from '@/screens/accounts/ForgotPasswordScreen';
import { PendingScreen } from '@/screens/accounts/PendingScreen';
import { RegisterScreen } from '@/screens/accounts/RegisterScreen';
import { ResetPasswordScreen } from '@/screens/accounts/ResetPasswordScreen';
import { SignInScreen } from '@/screens/accounts/SignInScreen';
import { WelcomeScreen } from '@/screens/accounts/WelcomeScreen';

import { accountDataRoutes } from './account-data';

declare module '@/navigation/types' {
  interface RouteParams {
    Welcome: undefined;
    SignIn: undefined;
    Register: undefined;
    ForgotPassword: undefined;
    ResetPassword: { email: string } | undefined;
    Pending: undefined;
    EditApplication: undefined;
    ChangePassword: undefined;
  }
}

export const guestRoutes: RouteTable = {
  Welcome: { path: '/', title: 'Bienvenida', component: WelcomeScreen },
  SignIn: { path: '/sign-in', title: 'Iniciar sesión', component: SignInScreen },
  Register: { path: '/register', title: 'Crear cuenta', component: RegisterScreen },
  ForgotPassword: {
    path: '/forgot-password',
    title: 'Recuperar contraseña',
    component: ForgotPasswordScreen,
  },
  ResetPassword: {
    path: '/reset-password',
    title: 'Contraseña nueva',
    component: ResetPasswordScreen,
  },
};

/** Open to every signed-in account, approved or not. */
export const accountRoutes: RouteTable = {
  ChangePassword: {
    path: '/account/password',
    title: 'Cambiar contraseña',
    component: ChangePasswordScreen,
  },
};

export const applicantRoutes: RouteTable = {
  Pending: { path: '/pending', title: 'Tu solicitud', component: PendingScreen },
  EditApplication: {
    path: '/pending/edit',
    title: 'Editar solicitud',
    component: EditApplicationScreen,
  },
  ...accountRoutes,
  ...accountDataRoutes,
};
