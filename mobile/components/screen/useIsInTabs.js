import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';

const useIsInTabs = () => useContext(BottomTabBarHeightContext) !== undefined;

export default useIsInTabs;
