import {View} from 'react-native';
import type {Point} from '@supply/contract/distance';
import {Icon} from '../components/Icon';
import type {Bounds} from './map-tiles';

const KINDS = {
  store: {icon: 'storefront', surface: 'bg-brand'},
  stocked: {icon: 'checkmark', surface: 'bg-good'},
  short: {icon: 'remove', surface: 'bg-edge'},
  origin: {icon: 'person', surface: 'bg-ink'},
} as const;

export interface Pin extends Point {
  id: string;
  label: string;
  kind: keyof typeof KINDS;
  isSelected: boolean;
}

/** What each platform's map takes. It fills its parent. */
export interface MapViewProps {
  /** The map moves to show this whenever it is a new array. */
  frame: Bounds;
  pins: Pin[];
  onPressPin: (id: string) => void;
  onMoved: (view: Bounds) => void;
}

export const PIN_POINTS = 44;

export function PinMark({pin: {kind, label, isSelected}}: {pin: Pin}) {
  const {icon, surface} = KINDS[kind];
  const isOrigin = kind === 'origin';
  const size = isSelected ? 'h-10 w-10' : isOrigin ? 'h-6 w-6' : 'h-7 w-7';
  return (
    <View
      accessible
      role={isOrigin ? 'img' : 'button'}
      aria-label={label}
      className="h-11 w-11 items-center justify-center">
      <View
        className={`items-center justify-center rounded-full border-2 ${size} ${isSelected ? 'border-on-fill bg-brand-fill' : `border-card ${surface}`}`}>
        <Icon name={icon} tone={isSelected ? 'on-fill' : 'card'} size={isSelected ? 22 : 14} />
      </View>
    </View>
  );
}
