import {Fragment} from 'react';
import {View} from 'react-native';
import Svg, {Line, Rect} from 'react-native-svg';
import {useColors} from '../../context/theme';
import {Text} from '../Text';
import {Touchable} from '../Touchable';
import {axisLabel, axisTop} from './money-axis';

const HEIGHT = 144;
/** Leaves room for the top label of the axis. */
const PLOT = HEIGHT - 8;
const GRID = [1, 0.5, 0];
/** Keeps a few columns from growing as wide as the chart. */
const WIDEST_PERCENT = 14;

export interface Column {
  key: string;
  /** Under the column. */
  tick: string;
  /** All that the column shows, for screen readers. */
  description: string;
  cents: number;
  muted?: boolean;
}

interface Props {
  label: string;
  columns: Column[];
  selected: string;
  onSelect: (key: string) => void;
}

export function ColumnChart({label, columns, selected, onSelect}: Props) {
  const colors = useColors();
  const top = axisTop(Math.max(...columns.map(column => column.cents)));
  const slot = 100 / columns.length;
  const width = Math.min(slot * 0.6, WIDEST_PERCENT);
  return (
    <View className="flex-row gap-2">
      <View aria-hidden className="items-end justify-between" style={{height: HEIGHT + 8}}>
        {GRID.map(share => (
          <Text key={share} variant="badge" tone="quiet" maxFontSizeMultiplier={1.3}>
            {axisLabel(top * share)}
          </Text>
        ))}
      </View>
      <View className="flex-1">
        <View aria-hidden className="absolute inset-x-0 top-0">
          <Svg width="100%" height={HEIGHT + 1}>
            {GRID.map(share => {
              const y = HEIGHT - PLOT * share;
              return <Line key={share} x1={0} x2="100%" y1={y} y2={y} stroke={colors.line} />;
            })}
            {columns.map(({key, cents, muted}, index) => {
              const height = cents > 0 ? Math.max((PLOT * cents) / top, 3) : 0;
              const middle = slot * (index + 0.5);
              return (
                <Fragment key={key}>
                  {key === selected && (
                    <Line
                      x1={`${middle}%`}
                      x2={`${middle}%`}
                      y1={0}
                      y2={HEIGHT - height}
                      stroke={colors.brand}
                      strokeDasharray="2 3"
                    />
                  )}
                  <Rect
                    x={`${middle - width / 2}%`}
                    y={HEIGHT - height}
                    width={`${width}%`}
                    height={height}
                    rx={4}
                    fill={colors.brand}
                    fillOpacity={muted ? 0.3 : 1}
                  />
                </Fragment>
              );
            })}
          </Svg>
        </View>
        <View role="radiogroup" aria-label={label} className="flex-row">
          {columns.map(({key, tick, description}) => (
            <Touchable
              key={key}
              role="radio"
              aria-checked={key === selected}
              aria-label={description}
              onPress={() => onSelect(key)}
              className="flex-1 items-center"
              style={{paddingTop: HEIGHT + 6}}>
              <View
                className={`items-center rounded-md py-0.5 ${columns.length > 6 ? 'w-full' : 'px-1'} ${key === selected ? 'bg-brand-fill' : ''}`}>
                <Text
                  variant="badge"
                  tone={key === selected ? 'on-fill' : 'quiet'}
                  maxFontSizeMultiplier={1.2}>
                  {tick}
                </Text>
              </View>
            </Touchable>
          ))}
        </View>
      </View>
    </View>
  );
}
