import {useState} from 'react';
import {View} from 'react-native';
import type {Facets} from '@supply/contract/search';
import {FilterChip} from '../../../components/Chip';
import {Field, FieldError} from '../../../components/Field';
import {Section} from '../../../components/Section';
import {ANY_PRICE, centsIn, type FilterProps, priceLabel, withCount} from '../filters';

interface BoundProps {
  label: string;
  cents: number | undefined;
  onChange: (cents: number | undefined) => void;
}

function Bound({label, cents, onChange}: BoundProps) {
  // What was typed stands until a chip or Clear sets another price.
  const [draft, setDraft] = useState<{text: string; cents: number | undefined}>();
  const text =
    draft && draft.cents === cents ? draft.text : cents === undefined ? '' : String(cents / 100);
  const type = (next: string) => {
    const typed = centsIn(next);
    const valid = Number.isNaN(typed) ? cents : typed;
    setDraft({text: next, cents: valid});
    onChange(valid);
  };
  return (
    <Field
      label={label}
      value={text}
      onChangeText={type}
      inputMode="decimal"
      maxLength={14}
      error={Number.isNaN(centsIn(text)) ? 'Enter an amount, such as 12.50.' : undefined}
      className="flex-1"
    />
  );
}

export function PriceFilter({bands, filters, onChange}: FilterProps & {bands: Facets['prices']}) {
  const {minPriceCents: min, maxPriceCents: max} = filters;
  const isBackwards = (min ?? 0) > (max ?? Infinity);
  return (
    <Section title="Price">
      <View className="flex-row flex-wrap gap-x-2">
        {bands.map(({minPriceCents, maxPriceCents, count}) => {
          const band = {minPriceCents: minPriceCents || undefined, maxPriceCents};
          const isChosen = band.minPriceCents === min && maxPriceCents === max;
          return (
            <FilterChip
              key={minPriceCents}
              label={withCount(priceLabel(band), count)}
              selected={isChosen}
              onPress={() => onChange(isChosen ? ANY_PRICE : band)}
            />
          );
        })}
      </View>
      <View className="flex-row gap-3">
        <Bound label="From ($)" cents={min} onChange={cents => onChange({minPriceCents: cents})} />
        <Bound label="To ($)" cents={max} onChange={cents => onChange({maxPriceCents: cents})} />
      </View>
      <FieldError message={isBackwards ? 'From must not be more than To.' : undefined} />
    </Section>
  );
}
