import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useCallback, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createRequiredContext } from '../../application/createRequiredContext';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { SlideIn } from './SlideIn';

const TOAST_ICONS = { success: CircleCheck, error: CircleAlert };
const TOAST_DURATION_MS = 4_000;

type ToastKind = keyof typeof TOAST_ICONS;

const [Provider, useToast] =
  createRequiredContext<(message: string, kind?: ToastKind) => void>('ToastProvider');

export { useToast };

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<{ message: string; kind: ToastKind } | null>(null);

  const showToast = useCallback((message: string, kind: ToastKind = 'success') => {
    AccessibilityInfo.announceForAccessibility(message);
    setToast({ message, kind });
  }, []);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    const timeoutId = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  return (
    <Provider value={showToast}>
      {children}
      {toast && (
        <View
          className="pointer-events-none absolute top-2.5 left-3 right-3"
          style={{ marginTop: insets.top }}
        >
          <SlideIn key={toast.message}>
            <View
              role="status"
              className="min-h-14 flex-row items-center gap-3 rounded-xl bg-foreground px-4 py-2"
            >
              <Icon source={TOAST_ICONS[toast.kind]} color="background" />
              <Text weight="medium" color="background" className="flex-1">
                {toast.message}
              </Text>
            </View>
          </SlideIn>
        </View>
      )}
    </Provider>
  );
}
