import {useState} from 'react';
import {type SpendPeriod, spendPeriod} from '@supply/contract/spend';
import {IconButton} from '../../../components/Button';
import {ChipRow, FilterChip} from '../../../components/Chip';
import type {Period} from '../../../services/spend';
import {toDay} from '../../../utils/calendar-days';
import {RangeSheet} from './RangeSheet';

const LABELS: Record<SpendPeriod, string> = {
  month: 'Month',
  quarter: 'Quarter',
  year: 'Year',
  last12: '12 months',
};

interface Props {
  period: Period;
  /** In the company's time zone. */
  today?: string;
  onChange: (period: Period) => void;
}

export function PeriodChips({period, today = toDay(new Date()), onChange}: Props) {
  const [isChoosing, setIsChoosing] = useState(false);
  const range = typeof period === 'string' ? undefined : period;
  return (
    <>
      <ChipRow>
        <IconButton
          icon="calendar-outline"
          label="Choose dates"
          tone={range ? 'on-fill' : 'brand'}
          className={range ? 'bg-brand-fill' : 'bg-brand-tint'}
          onPress={() => setIsChoosing(true)}
        />
        {spendPeriod.options.map(named => (
          <FilterChip
            key={named}
            label={LABELS[named]}
            selected={named === period}
            onPress={() => onChange(named)}
          />
        ))}
      </ChipRow>
      {isChoosing && (
        <RangeSheet
          range={range}
          today={today}
          onChoose={onChange}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}
