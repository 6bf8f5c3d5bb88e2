import {parseISO} from 'date-fns/parseISO';
import {startOfMonth} from 'date-fns/startOfMonth';
import {startOfQuarter} from 'date-fns/startOfQuarter';
import {startOfYear} from 'date-fns/startOfYear';
import {subDays} from 'date-fns/subDays';
import {useState} from 'react';
import type {DateRange} from '@supply/contract/spend';
import {Button} from '../../../components/Button';
import {ChipRow, FilterChip} from '../../../components/Chip';
import {Sheet} from '../../../components/Sheet';
import {formatRange, toDay} from '../../../utils/calendar-days';
import {Calendar} from './Calendar';

const SHORTCUTS: Record<string, (date: Date) => Date> = {
  'Last month': startOfMonth,
  'Last quarter': startOfQuarter,
  'Last year': startOfYear,
};

function previousPeriod(today: string, startOf: (date: Date) => Date): DateRange {
  const lastDay = subDays(startOf(parseISO(today)), 1);
  return {from: toDay(startOf(lastDay)), to: toDay(lastDay)};
}

interface Props {
  range?: DateRange;
  today: string;
  onChoose: (range: DateRange) => void;
  onClose: () => void;
}

export function RangeSheet({range, today, onChoose, onClose}: Props) {
  const [draft, setDraft] = useState(range);
  const [firstTap, setFirstTap] = useState<string>();
  const pick = (day: string) => {
    const other = firstTap ?? day;
    setDraft(other < day ? {from: other, to: day} : {from: day, to: other});
    setFirstTap(firstTap ? undefined : day);
  };
  const finish = (chosen: DateRange) => {
    onChoose(chosen);
    onClose();
  };
  return (
    <Sheet
      title="Choose dates"
      onClose={onClose}
      footer={
        <Button
          title={draft ? `Show ${formatRange(draft)}` : 'Tap the first and last day'}
          disabled={!draft}
          onPress={() => draft && finish(draft)}
        />
      }>
      <ChipRow>
        {Object.entries(SHORTCUTS).map(([label, startOf]) => (
          <FilterChip
            key={label}
            label={label}
            onPress={() => finish(previousPeriod(today, startOf))}
          />
        ))}
      </ChipRow>
      <Calendar range={draft} today={today} onPick={pick} />
    </Sheet>
  );
}
