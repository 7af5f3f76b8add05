import type { ReactElement } from 'react';
import { RootNavigator } from './src/app/navigation/RootNavigator';
import { AppProviders } from './src/app/providers/AppProviders';
import { RenderErrorBoundary } from './src/app/screens/RenderErrorBoundary';
import type { AppDependencies } from './src/shared/application/AppDependencies';

export function App({ dependencies }: { dependencies: AppDependencies }): ReactElement {
  return (
    <AppProviders dependencies={dependencies}>
      <RenderErrorBoundary>
        <RootNavigator />
      </RenderErrorBoundary>
    </AppProviders>
  );
}
