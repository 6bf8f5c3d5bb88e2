import type {BottomTabNavigationProp} from '@react-navigation/bottom-tabs';
import {type CompositeNavigationProp, useNavigation} from '@react-navigation/native';
import type {NativeStackNavigationProp} from '@react-navigation/native-stack';
import type {StackParams, TabParams} from './params';

type AppNavigation = CompositeNavigationProp<
  NativeStackNavigationProp<StackParams>,
  BottomTabNavigationProp<TabParams>
>;

export const useAppNavigation = () => useNavigation() as unknown as AppNavigation;
