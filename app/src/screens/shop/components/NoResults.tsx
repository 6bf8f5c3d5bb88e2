import {Button} from '../../../components/Button';
import {EmptyState} from '../../../components/EmptyState';
import {useAppNavigation} from '../../../navigation/use-app-navigation';
import {type FilterProps, isFiltered, NO_FILTERS} from '../filters';

export function NoResults({filters, onChange, onClear}: FilterProps & {onClear: () => void}) {
  const navigation = useAppNavigation();
  if (isFiltered(filters)) {
    return (
      <EmptyState
        icon="options-outline"
        title="Nothing with these filters"
        message="Remove one of them, or search the whole catalog."
        action={{title: 'Clear filters', onPress: () => onChange(NO_FILTERS)}}
      />
    );
  }
  if (!filters.q) {
    return (
      <EmptyState
        icon="bag-handle-outline"
        title="The catalog is empty"
        message="Products appear here once your supplies program has added them."
      />
    );
  }
  return (
    <EmptyState
      icon="search-outline"
      title="Nothing found"
      message="Check any numbers, try other words, or scan the barcode on the old box."
      action={{title: 'Browse categories', onPress: onClear}}>
      <Button
        variant="plain"
        icon="print-outline"
        title="Find ink or toner by printer"
        onPress={() => navigation.navigate('Finder')}
      />
    </EmptyState>
  );
}
