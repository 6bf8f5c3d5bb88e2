import {View} from 'react-native';
import Svg, {Circle, Path} from 'react-native-svg';
import {useColors} from '../../../context/theme';

/** What the ink looks like, which is the same in both themes. */
const INKS: Record<string, string> = {
  black: '#111827',
  cyan: '#06B6D4',
  magenta: '#DB2777',
  yellow: '#FACC15',
  gray: '#9CA3AF',
  red: '#DC2626',
  green: '#16A34A',
  blue: '#2563EB',
  orange: '#F97316',
  violet: '#7C3AED',
};
const PALE = /^(light|photo (?!black))/;

const inkOf = (color: string) => INKS[color.split(' ').at(-1) ?? ''] ?? 'none';

function slicePath(index: number, count: number) {
  const point = (step: number) => {
    const angle = (2 * Math.PI * step) / count;
    return `${10 + 9 * Math.sin(angle)} ${10 - 9 * Math.cos(angle)}`;
  };
  return `M10 10L${point(index)}A9 9 0 0 1 ${point(index + 1)}Z`;
}

/** Decoration: the color is always named beside it. Several colors share the disc. */
export function ColorMark({colors, size = 20}: {colors: string[]; size?: number}) {
  const {paper, edge} = useColors();
  const paint = (color: string) => ({fill: inkOf(color), fillOpacity: PALE.test(color) ? 0.45 : 1});
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 20 20">
        <Circle cx={10} cy={10} r={9} fill={paper} stroke={edge} strokeWidth={1.2} />
        {colors.map((color, index) =>
          colors.length === 1 ? (
            <Circle key={color} cx={10} cy={10} r={9} {...paint(color)} />
          ) : (
            <Path key={color} d={slicePath(index, colors.length)} {...paint(color)} />
          ),
        )}
      </Svg>
    </View>
  );
}
