import { useNavigation } from '@react-navigation/native';
import type { StatusFilter } from '../../collections';

export function useOpenCollections(): (statusFilter: StatusFilter) => void {
  const navigation = useNavigation();
  return statusFilter =>
    navigation.navigate('AdminTabs', { screen: 'Collections', params: { statusFilter } });
}
