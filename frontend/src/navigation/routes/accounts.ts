import { createLazyScreen } from '@/navigation/lazy-screen';
import type { RouteTable } from '@/navigation/types';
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
    ChangeEmail: undefined;
  }
}

const importScreens = () => import('@/screens/accounts');

export const guestRoutes: RouteTable = {
  Welcome: { path: '/', title: 'Bienvenida', component: WelcomeScreen },
  SignIn: { path: '/sign-in', title: 'Iniciar sesión', component: SignInScreen },
  Register: {
    path: '/register',
    title: 'Crear cuenta',
    component: createLazyScreen(async () => (await importScreens()).RegisterScreen),
  },
  ForgotPassword: {
    path: '/forgot-password',
    title: 'Recuperar contraseña',
    component: createLazyScreen(async () => (await importScreens()).ForgotPasswordScreen),
  },
  ResetPassword: {
    path: '/reset-password',
    title: 'Contraseña nueva',
    component: createLazyScreen(async () => (await importScreens()).ResetPasswordScreen),
  },
};

/** Open to every signed-in account, approved or not. */
export const accountRoutes: RouteTable = {
  ChangeEmail: {
    path: '/account/email',
    title: 'Cambiar correo',
    component: createLazyScreen(async () => (await importScreens()).ChangeEmailScreen),
  },
  ChangePassword: {
    path: '/account/password',
    title: 'Cambiar contraseña',
    component: createLazyScreen(async () => (await importScreens()).ChangePasswordScreen),
  },
};

export const applicantRoutes: RouteTable = {
  Pending: {
    path: '/pending',
    title: 'Tu solicitud',
    component: createLazyScreen(async () => (await importScreens()).PendingScreen),
  },
  EditApplication: {
    path: '/pending/edit',
    title: 'Editar solicitud',
    component: createLazyScreen(async () => (await importScreens()).EditApplicationScreen),
  },
  ...accountRoutes,
  ...accountDataRoutes,
};
