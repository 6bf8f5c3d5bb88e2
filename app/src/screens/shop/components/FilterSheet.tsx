import {View} from 'react-native';
import type {Facets} from '@supply/contract/search';
import {countOf} from '@supply/contract/words';
import {Button} from '../../../components/Button';
import {Section} from '../../../components/Section';
import {Sheet} from '../../../components/Sheet';
import {type FilterProps, isFiltered, NO_FILTERS} from '../filters';
import {AvailabilityChips} from './AvailabilityChips';
import {BrandFilter} from './BrandFilter';
import {CategoryTree} from './CategoryTree';
import {PriceFilter} from './PriceFilter';

interface Props extends FilterProps {
  facets?: Facets;
  total?: number;
  onClose: () => void;
}

/** Each choice applies at once, so that the counts beside the others stay true. */
export function FilterSheet({facets, total, onClose, ...props}: Props) {
  return (
    <Sheet
      title="Filters"
      onClose={onClose}
      footer={
        <View className="flex-row flex-wrap gap-2">
          <Button
            variant="secondary"
            title="Clear all"
            disabled={!isFiltered(props.filters)}
            onPress={() => props.onChange(NO_FILTERS)}
          />
          <Button
            title={total === undefined ? 'Show results' : `Show ${countOf(total, 'result')}`}
            onPress={onClose}
            className="grow"
          />
        </View>
      }>
      <Section title="Availability">
        <View className="flex-row flex-wrap gap-x-2">
          <AvailabilityChips {...props} inStockCount={facets?.inStock} />
        </View>
      </Section>
      <PriceFilter {...props} bands={facets?.prices ?? []} />
      <BrandFilter {...props} brands={facets?.brands ?? []} />
      <CategoryTree {...props} categories={facets?.categories ?? []} />
    </Sheet>
  );
}
