import { SignInScreen } from './screens/SignInScreen';
import { VerifyCodeScreen } from './screens/VerifyCodeScreen';

export { useSignOut } from './hooks/useSignOut';

export const AUTH_SCREENS = { SignIn: SignInScreen, VerifyCode: VerifyCodeScreen };
