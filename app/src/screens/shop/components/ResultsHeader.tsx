import type {SearchReply} from '@supply/contract/search';
import {countOf} from '@supply/contract/words';
import {Banner} from '../../../components/Banner';
import {ChipRow, FilterChip} from '../../../components/Chip';
import {FinderOffer} from '../../../components/printers/FinderOffer';
import {Text} from '../../../components/Text';
import {categoryName, childrenOf, type FilterProps, withCount} from '../filters';

/** How the query was understood, and the categories that narrow it. */
export function ResultsHeader({reply, filters, onChange}: FilterProps & {reply: SearchReply}) {
  const {total, facets, correctedQuery, isPartial, discontinued} = reply;
  const narrower = childrenOf(facets.categories, filters.category);
  return (
    <>
      {!!filters.q && <FinderOffer query={filters.q} />}
      {discontinued && (
        <Banner
          tone="warning"
          title={`${discontinued.name} is discontinued`}
          message={discontinued.replacedBy ? 'Its replacement is below.' : 'It has no replacement.'}
        />
      )}
      {!!correctedQuery && (
        <Text variant="small" tone="quiet" className="pl-1">
          Showing results for <Text variant="strong">{correctedQuery}</Text>
        </Text>
      )}
      {isPartial && total > 0 && (
        <Banner tone="quiet" message="Nothing has all of those words. These have some of them." />
      )}
      {narrower.length > 1 && (
        <ChipRow>
          {[...narrower]
            .sort((a, b) => b.count - a.count)
            .map(({value, count}) => (
              <FilterChip
                key={value}
                label={withCount(categoryName(value), count)}
                onPress={() => onChange({category: value})}
              />
            ))}
        </ChipRow>
      )}
      {total > 0 && (
        <Text aria-live="polite" variant="label" tone="quiet" className="pl-1">
          {countOf(total, 'result')}
          {!!filters.category && ` in ${categoryName(filters.category)}`}
        </Text>
      )}
    </>
  );
}
