import {useState} from 'react';
import {View} from 'react-native';
import type {Facet} from '@supply/contract/search';
import {FilterChip} from '../../../components/Chip';
import {SearchBar} from '../../../components/SearchBar';
import {Section} from '../../../components/Section';
import {Text} from '../../../components/Text';
import {matching} from '../../../utils/choice-search';
import {type FilterProps, toggleBrand, withCount} from '../filters';

const MAX_SHOWN = 8;

export function BrandFilter({brands, filters, onChange}: FilterProps & {brands: Facet[]}) {
  const [typed, setTyped] = useState('');
  const chosen = filters.brand ?? [];
  const isSearchable = brands.length > MAX_SHOWN;
  const matches = matching(brands, isSearchable ? typed : '', ({value}) => [value]).map(
    ({value}) => value,
  );
  const names = [...new Set([...matches.slice(0, MAX_SHOWN), ...chosen])];
  const countFor = (name: string) => brands.find(({value}) => value === name)?.count ?? 0;
  return (
    <Section title="Brand">
      {isSearchable && (
        <SearchBar label={`Search ${brands.length} brands`} value={typed} onChangeText={setTyped} />
      )}
      <View className="flex-row flex-wrap gap-x-2">
        {names.map(name => (
          <FilterChip
            key={name}
            label={withCount(name, countFor(name))}
            selected={chosen.includes(name)}
            onPress={() => onChange(toggleBrand(filters, name))}
          />
        ))}
      </View>
      {matches.length === 0 && (
        <Text variant="small" tone="quiet" className="pl-1">
          No brand matches.
        </Text>
      )}
    </Section>
  );
}
