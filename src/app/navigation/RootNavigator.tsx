import type { ReactElement } from 'react';
import { useSession } from '../../shared/application/sessionContext';
import { AuthNavigation } from './navigationRoots';
import { SignedInNavigator } from './SignedInNavigator';
import { useNavigationTheme } from './useNavigationTheme';

export function RootNavigator(): ReactElement {
  const session = useSession();
  const theme = useNavigationTheme();

  return session ? <SignedInNavigator session={session} /> : <AuthNavigation theme={theme} />;
}
