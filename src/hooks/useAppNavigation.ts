import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import type { Routes } from '@/types/navigation.types';

export const useAppNavigation = (): NativeStackNavigationProp<Routes> => useNavigation();
