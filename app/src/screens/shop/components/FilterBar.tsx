import {useState} from 'react';
import {Keyboard} from 'react-native';
import {type Facets, searchSort, type SearchSort} from '@supply/contract/search';
import {ChipRow, FilterChip} from '../../../components/Chip';
import {ChoiceSheet} from '../../../components/ChoiceSheet';
import {type FilterProps, removableFilters} from '../filters';
import {AvailabilityChips} from './AvailabilityChips';
import {FilterSheet} from './FilterSheet';

const SORT_TITLES: Record<SearchSort, string> = {
  relevance: 'Best match',
  price_asc: 'Lowest price',
  price_desc: 'Highest price',
};

export function FilterBar({
  facets,
  total,
  ...props
}: FilterProps & {facets?: Facets; total?: number}) {
  const {filters, onChange} = props;
  const [sheet, setSheet] = useState<'filters' | 'sort'>();
  const sort = filters.sort ?? 'relevance';
  const open = (name: typeof sheet) => {
    Keyboard.dismiss();
    setSheet(name);
  };
  const close = () => setSheet(undefined);
  return (
    <>
      <ChipRow>
        <FilterChip icon="options-outline" label="Filters" onPress={() => open('filters')} />
        {removableFilters(filters).map(({label, undo}, index) => (
          <FilterChip key={index} removable label={label} onPress={() => onChange(undo)} />
        ))}
        <FilterChip icon="swap-vertical" label={SORT_TITLES[sort]} onPress={() => open('sort')} />
        <AvailabilityChips {...props} inStockCount={facets?.inStock} />
      </ChipRow>
      {sheet === 'filters' && (
        <FilterSheet {...props} facets={facets} total={total} onClose={close} />
      )}
      {sheet === 'sort' && (
        <ChoiceSheet
          title="Sort by"
          choices={searchSort.options.map(value => ({value, title: SORT_TITLES[value]}))}
          value={sort}
          onChoose={value => onChange({sort: value})}
          onClose={close}
        />
      )}
    </>
  );
}
