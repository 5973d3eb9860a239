import { useNavigation } from '@react-navigation/native';
import { useServices } from '@context/ServicesContext';

/** Returns `openList(routeName, tabName)`, which opens a drawer screen without the filters of an earlier visit. */
export function useListOpener() {
  const navigation = useNavigation();
  const { createId } = useServices();
  return (routeName, tabName) => navigation.navigate(routeName, { screen: tabName, instanceId: createId() });
}
