import { useNavigation } from '@react-navigation/native';

export function useOpenCollections(): () => void {
  const navigation = useNavigation();
  return () =>
    navigation.navigate('AdminTabs', { screen: 'Collections', params: { shouldReset: true } });
}
