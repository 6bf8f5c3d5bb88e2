import {vars} from 'nativewind';
import {createContext, type ReactNode, useContext, useEffect} from 'react';
import {Appearance, useColorScheme, View, type ViewProps} from 'react-native';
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
  useEffect(() => {
    // Carries the choice to the keyboard and other native parts. A browser has none, nor the method.
    Appearance.setColorScheme?.(choice === 'system' ? 'unspecified' : choice);
  }, [choice]);
  return <SchemeContext value={choice === 'system' ? system : choice}>{children}</SchemeContext>;
}

export const useScheme = () => useContext(SchemeContext);

/** Token values, for props that take a colour rather than a class. */
export const useColors = () => PALETTE[useScheme()];

/** Gives class names their colours. A modal needs its own, since it sits outside the app's tree. */
export function ThemeScope(props: Omit<ViewProps, 'style'>) {
  return <View {...props} style={VARIABLES[useScheme()]} />;
}
