import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../components/IconButton';
import { Text } from '../components/Text';
import { SlideIn } from './SlideIn';

interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** A bottom sheet that is open while it is mounted. */
export function Sheet({ title, onClose, children }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" className="flex-1 bg-scrim">
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} className="min-h-24 grow" />
        <SlideIn>
          <View className="shrink rounded-t-3xl bg-card" style={{ paddingBottom: insets.bottom }}>
            <View className="flex-row items-center gap-2 py-3 pl-5 pr-2.5">
              <Text role="heading" size="heading" weight="bold" className="flex-1">
                {title}
              </Text>
              <IconButton icon={X} label={t('close')} onPress={onClose} />
            </View>
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerClassName="gap-3 px-5 pb-5"
            >
              {children}
            </ScrollView>
          </View>
        </SlideIn>
      </KeyboardAvoidingView>
    </Modal>
  );
}
