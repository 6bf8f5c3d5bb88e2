import {vars} from 'nativewind';
import {createContext, type ReactNode, useContext} from 'react';
import {useColorScheme, View, type ViewProps} from 'react-native';
import {useAppSelector} from '../features/store';
import {PALETTE, type Scheme} from '../theme/tokens';

const SchemeContext = createContext<Scheme>('light');

const variablesOf = (scheme: Scheme) =>
  vars(
    Object.fromEntries(
      Object.entries(PALETTE[scheme]).map(([token, value]) => [`--${token}`, value]),
    ),
  );
const VARIABLES = {light: variablesOf('light'), dark: variablesOf('dark')};

export function ThemeProvider({children}: {children: ReactNode}) {
  const choice = useAppSelector(state => state.appearance.theme);
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  return <SchemeContext value={choice === 'system' ? system : choice}>{children}</SchemeContext>;
}

export const useScheme = () => useContext(SchemeContext);

/** Token values, for props that take a colour rather than a class. */
export const useColors = () => PALETTE[useScheme()];

/** Gives class names their colours. A modal needs its own, since it sits outside the app's tree. */
export function ThemeScope(props: Omit<ViewProps, 'style'>) {
  return <View {...props} style={VARIABLES[useScheme()]} />;
}
