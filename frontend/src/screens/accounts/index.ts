// One chunk of the web build. Welcome and Sign in are part of the start-up bundle instead.
export { ChangeEmailScreen } from './ChangeEmailScreen';
export { ChangePasswordScreen } from './ChangePasswordScreen';
export { EditApplicationScreen } from './EditApplicationScreen';
export { ForgotPasswordScreen } from './ForgotPasswordScreen';
export { PendingScreen } from './PendingScreen';
export { RegisterScreen } from './RegisterScreen';
export { ResetPasswordScreen } from './ResetPasswordScreen';
