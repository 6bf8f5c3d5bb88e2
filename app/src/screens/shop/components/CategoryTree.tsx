import {View} from 'react-native';
import {CATEGORY_SEPARATOR} from '@supply/contract/products';
import type {Facet} from '@supply/contract/search';
import {RowGroup} from '../../../components/Card';
import {Row} from '../../../components/Row';
import {Section} from '../../../components/Section';
import {categoryName, childrenOf, type FilterProps, withCount} from '../filters';

const INDENT = 16;

/** Choosing a category opens the ones below it. */
export function CategoryTree({categories, filters, onChange}: FilterProps & {categories: Facet[]}) {
  const below = (path?: string): Facet[] =>
    childrenOf(categories, path).flatMap(child => [child, ...below(child.value)]);
  return (
    <Section title="Category">
      <RowGroup>
        <Row
          title="All categories"
          selected={!filters.category}
          onPress={() => onChange({category: undefined})}
        />
        {below().map(({value, count}) => (
          <View
            key={value}
            style={{paddingLeft: (value.split(CATEGORY_SEPARATOR).length - 1) * INDENT}}>
            <Row
              title={withCount(categoryName(value), count)}
              selected={value === filters.category}
              onPress={() => onChange({category: value})}
            />
          </View>
        ))}
      </RowGroup>
    </Section>
  );
}
