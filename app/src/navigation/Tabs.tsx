import {type BottomTabBarProps, createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {DarkTheme, DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type {ComponentType} from 'react';
import {Header} from '../components/Header';
import {useColors, useScheme} from '../context/theme';
import {LINKS} from './links';
import {navigationRef} from './navigation-ref';
import type {StackParams, TabParams} from './params';
import {SCREEN_NAMES, SCREENS, TABS} from './screens';
import {TabBar} from './TabBar';

const Tab = createBottomTabNavigator<TabParams>();
const Stack = createNativeStackNavigator<StackParams>();

const STACK_OPTIONS: NativeStackNavigationOptions = {header: props => <Header {...props} />};
const renderTabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

function AreaStack({root}: {root: keyof StackParams}) {
  return (
    <Stack.Navigator initialRouteName={root} screenOptions={STACK_OPTIONS}>
      {SCREEN_NAMES.map(name => (
        <Stack.Screen
          key={name}
          name={name}
          component={SCREENS[name].component as ComponentType}
          options={{title: SCREENS[name].title}}
        />
      ))}
    </Stack.Navigator>
  );
}

export function Tabs() {
  const base = useScheme() === 'dark' ? DarkTheme : DefaultTheme;
  const theme = {...base, colors: {...base.colors, background: useColors().page}};
  return (
    <NavigationContainer ref={navigationRef} linking={LINKS} theme={theme}>
      <Tab.Navigator tabBar={renderTabBar} screenOptions={{headerShown: false}}>
        {TABS.map(({name, root}) => (
          <Tab.Screen key={name} name={name}>
            {() => <AreaStack root={root} />}
          </Tab.Screen>
        ))}
      </Tab.Navigator>
    </NavigationContainer>
  );
}
