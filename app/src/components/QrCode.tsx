import {useMemo} from 'react';
import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {encode} from 'uqr';
import {useColors} from '../context/theme';

/** Dark on white in both themes, as scanners expect. */
export function QrCode({value, label, size = 180}: {value: string; label: string; size?: number}) {
  const colors = useColors();
  const {modules, path} = useMemo(() => {
    const code = encode(value, {ecc: 'M', border: 4});
    const squares = code.data.flatMap((row, y) =>
      row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')),
    );
    return {modules: code.size, path: squares.join('')};
  }, [value]);
  return (
    <View accessible role="img" aria-label={label} className="self-center rounded-2xl bg-paper">
      <Svg width={size} height={size} viewBox={`0 0 ${modules} ${modules}`}>
        <Path d={path} fill={colors['on-paper']} />
      </Svg>
    </View>
  );
}
