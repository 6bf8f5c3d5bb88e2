import {addDays} from 'date-fns/addDays';
import {addMonths} from 'date-fns/addMonths';
import {format} from 'date-fns/format';
import {isSameMonth} from 'date-fns/isSameMonth';
import {parseISO} from 'date-fns/parseISO';
import {startOfMonth} from 'date-fns/startOfMonth';
import {startOfWeek} from 'date-fns/startOfWeek';
import {useState} from 'react';
import {View} from 'react-native';
import type {DateRange} from '@supply/contract/spend';
import {IconButton} from '../../../components/Button';
import type {IconName} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {toDay} from '../../../utils/calendar-days';

const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];
/** Always six, so that the buttons stay put from month to month. */
const WEEKS = [0, 1, 2, 3, 4, 5];

interface Props {
  range?: DateRange;
  /** The last day that can be picked. */
  today: string;
  onPick: (day: string) => void;
}

function Day({date, range, today, onPick}: Props & {date: Date}) {
  const day = toDay(date);
  const isEnd = day === range?.from || day === range?.to;
  const isWithin = !!range && day >= range.from && day <= range.to;
  const surface = isEnd ? 'rounded-xl bg-brand-fill' : isWithin ? 'bg-brand-tint' : '';
  return (
    <Touchable
      role="checkbox"
      aria-checked={isWithin}
      aria-label={format(date, 'MMMM d, yyyy')}
      disabled={day > today}
      onPress={() => onPick(day)}
      className={`h-11 flex-1 items-center justify-center ${surface}`}>
      <Text
        variant={isEnd || day === today ? 'strong' : 'small'}
        tone={isEnd ? 'on-fill' : 'ink'}
        maxFontSizeMultiplier={1.6}>
        {date.getDate()}
      </Text>
    </Touchable>
  );
}

export function Calendar(props: Props) {
  const [month, setMonth] = useState(startOfMonth(parseISO(props.range?.from ?? props.today)));
  const dateAt = (week: number, weekday: number) => addDays(startOfWeek(month), week * 7 + weekday);
  const turn = (icon: IconName, label: string, months: number) => (
    <IconButton
      icon={icon}
      label={label}
      disabled={toDay(addMonths(month, months)) > props.today}
      onPress={() => setMonth(addMonths(month, months))}
    />
  );
  return (
    <View className="gap-0.5">
      <View className="flex-row items-center">
        {turn('play-back-outline', 'Previous year', -12)}
        {turn('chevron-back', 'Previous month', -1)}
        <Text aria-live="polite" variant="title" className="flex-1 text-center">
          {format(month, 'MMM yyyy')}
        </Text>
        {turn('chevron-forward', 'Next month', 1)}
        {turn('play-forward-outline', 'Next year', 12)}
      </View>
      <View aria-hidden className="flex-row py-1">
        {WEEKDAYS.map(weekday => (
          <Text key={weekday} variant="caption" tone="quiet" className="flex-1 text-center">
            {format(dateAt(0, weekday), 'EEEEE')}
          </Text>
        ))}
      </View>
      {WEEKS.map(week => (
        <View key={week} className="h-11 flex-row">
          {WEEKDAYS.map(weekday =>
            isSameMonth(dateAt(week, weekday), month) ? (
              <Day key={weekday} date={dateAt(week, weekday)} {...props} />
            ) : (
              <View key={weekday} className="flex-1" />
            ),
          )}
        </View>
      ))}
    </View>
  );
}
