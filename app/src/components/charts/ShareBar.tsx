import {View} from 'react-native';
import Svg, {Rect} from 'react-native-svg';
import {useColors} from '../../context/theme';
import type {Token} from '../../theme/tokens';

interface Props {
  value: number;
  whole: number;
  color: Token;
  height?: number;
}

/** Decoration: the figures beside it say the same in words. */
export function ShareBar({value, whole, color, height = 6}: Props) {
  const width = `${((100 * value) / Math.max(whole, value, 1)).toFixed(1)}%`;
  return (
    <View aria-hidden className="overflow-hidden rounded-full bg-raised">
      <Svg width="100%" height={height}>
        <Rect width={width} height={height} rx={height / 2} fill={useColors()[color]} />
      </Svg>
    </View>
  );
}
