import { useNavigation } from '@react-navigation/native';

const useIsInTabs = () => 'jumpTo' in useNavigation();

export default useIsInTabs;
