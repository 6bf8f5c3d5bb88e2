import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {useEffect, useState} from 'react';
import {Keyboard, View} from 'react-native';
import {countOf} from '@supply/contract/words';
import {CountBadge} from '../components/CountBadge';
import {Icon} from '../components/Icon';
import {Text} from '../components/Text';
import {Touchable} from '../components/Touchable';
import {selectCart} from '../features/cart';
import {useAppSelector} from '../features/store';
import {TABS} from './screens';

function useIsKeyboardOpen() {
  const [isOpen, setIsOpen] = useState(false);
  useEffect(() => {
    const listeners = [
      Keyboard.addListener('keyboardDidShow', () => setIsOpen(true)),
      Keyboard.addListener('keyboardDidHide', () => setIsOpen(false)),
    ];
    return () => listeners.forEach(listener => listener.remove());
  }, []);
  return isOpen;
}

export function TabBar({state, navigation, insets}: BottomTabBarProps) {
  const cartCount = useAppSelector(root => selectCart(root).lines.length);
  if (useIsKeyboardOpen()) {
    return null;
  }
  return (
    <View
      role="tablist"
      className="flex-row border-t border-line bg-card"
      style={{paddingBottom: insets.bottom}}>
      {TABS.map(({name, root, icon}, index) => {
        const isActive = state.index === index;
        const tone = isActive ? 'brand' : 'quiet';
        const count = name === 'CartTab' ? cartCount : 0;
        const open = () => {
          // On the active tab, this event takes its stack back to the top.
          navigation.emit({
            type: 'tabPress',
            target: state.routes[index]?.key,
            canPreventDefault: true,
          });
          navigation.navigate(name);
        };
        return (
          <View key={name} className="flex-1">
            <Touchable
              role="tab"
              aria-selected={isActive}
              aria-label={count ? `${root}, ${countOf(count, 'item')}` : root}
              onPress={open}
              className="items-center gap-0.5 py-2">
              <View
                className={`h-8 w-14 items-center justify-center rounded-2xl ${isActive ? 'bg-brand-tint' : ''}`}>
                <Icon name={isActive ? icon : `${icon}-outline`} tone={tone} size={22} />
              </View>
              <Text variant="badge" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.3}>
                {root}
              </Text>
            </Touchable>
            <View className="pointer-events-none absolute top-1.5 w-14 self-center">
              <CountBadge count={count} />
            </View>
          </View>
        );
      })}
    </View>
  );
}
