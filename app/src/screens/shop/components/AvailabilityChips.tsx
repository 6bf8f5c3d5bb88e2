import {FilterChip} from '../../../components/Chip';
import {useMyStore} from '../../../services/stores';
import {type FilterProps, withCount} from '../filters';

export function AvailabilityChips({
  filters,
  onChange,
  inStockCount,
}: FilterProps & {inStockCount?: number}) {
  const myStore = useMyStore();
  return (
    <>
      {myStore && (
        <FilterChip
          icon="storefront-outline"
          label={`At ${myStore.name}`}
          selected={!!filters.storeId}
          onPress={() => onChange({storeId: filters.storeId ? undefined : myStore.id})}
        />
      )}
      <FilterChip
        label={inStockCount === undefined ? 'In stock' : withCount('In stock', inStockCount)}
        selected={!!filters.inStock}
        onPress={() => onChange({inStock: filters.inStock ? undefined : true})}
      />
    </>
  );
}
