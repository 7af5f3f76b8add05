import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../shared/ui/layout/Screen';
import { EmptyState } from '../../shared/ui/states/EmptyState';

function RecoveryScreen({ onRecover }: { onRecover: () => void }): ReactElement {
  const { t } = useTranslation('navigation');

  return (
    <Screen>
      <EmptyState
        icon={TriangleAlert}
        title={t('recovery.title')}
        message={t('recovery.message')}
        action={{ label: t('recovery.action'), icon: RefreshCw, onPress: onRecover }}
      />
    </Screen>
  );
}

/** Recovering remounts the navigator, which starts again at its first screen. */
export class RenderErrorBoundary extends Component<{ children: ReactNode }> {
  state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  render(): ReactNode {
    return this.state.hasError ? (
      <RecoveryScreen onRecover={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}
