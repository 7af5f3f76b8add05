import { useNavigation } from '@react-navigation/native';
import { useToast } from '../overlays/ToastProvider';

/** The usual end of a form: return to the previous screen and say what changed. */
export function useCloseWithToast(): (message: string) => void {
  const navigation = useNavigation();
  const showToast = useToast();

  return message => {
    navigation.goBack();
    showToast(message);
  };
}
