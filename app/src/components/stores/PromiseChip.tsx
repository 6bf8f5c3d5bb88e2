import {isWithinTheHour, promiseInWords} from '@supply/contract/store-hours';
import {Chip} from '../Chip';

interface Props {
  readyBy: string | null;
  checkedAt: string;
  timeZone: string;
}

export function PromiseChip({readyBy, checkedAt, timeZone}: Props) {
  if (!readyBy) {
    return <Chip tone="bad" label="Not taking orders" />;
  }
  return (
    <Chip
      tone="brand"
      icon={isWithinTheHour(readyBy, checkedAt) ? 'flash' : 'time-outline'}
      label={promiseInWords(readyBy, timeZone, checkedAt)}
    />
  );
}
