import {View} from 'react-native';
import type {Facets} from '@supply/contract/search';
import {countOf} from '@supply/contract/words';
import {CARD, RowGroup} from '../../../components/Card';
import {ChipRow, FilterChip} from '../../../components/Chip';
import {ProductImage} from '../../../components/product/ProductImage';
import {Row} from '../../../components/Row';
import {Section} from '../../../components/Section';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {searchesCleared} from '../../../features/searches';
import {useAppDispatch, useAppSelector} from '../../../features/store';
import {useAppNavigation} from '../../../navigation/use-app-navigation';

function RecentSearches({onSearch}: Pick<Props, 'onSearch'>) {
  const recent = useAppSelector(state => state.searches);
  const dispatch = useAppDispatch();
  const clear = {
    title: 'Clear',
    label: 'Clear recent searches',
    onPress: () => dispatch(searchesCleared()),
  };
  return recent.length > 0 ? (
    <Section title="Recent searches" action={clear}>
      <ChipRow>
        {recent.map(query => (
          <FilterChip
            key={query}
            icon="time-outline"
            label={query}
            onPress={() => onSearch(query)}
          />
        ))}
      </ChipRow>
    </Section>
  ) : null;
}

interface Props {
  categories: Facets['categories'];
  onSearch: (query: string) => void;
}

/** What Shop offers before anything is typed or chosen. The whole catalog follows it. */
export function Browse({categories, onSearch}: Props) {
  const navigation = useAppNavigation();
  return (
    <>
      <RecentSearches onSearch={onSearch} />
      <RowGroup>
        <Row
          icon="print-outline"
          title="Ink and toner finder"
          detail="See what fits your printer"
          onPress={() => navigation.navigate('Finder')}
        />
      </RowGroup>
      {categories.length > 0 && (
        <>
          <Section title="Categories">
            <View className="flex-row flex-wrap gap-2">
              {categories.map(({value, count, imageUrl}) => (
                <Touchable
                  key={value}
                  onPress={() => navigation.push('Shop', {category: value})}
                  className={`${CARD} min-w-40 grow basis-[45%] flex-row items-center gap-2 p-2`}>
                  <ProductImage url={imageUrl} size="line" />
                  <View className="flex-1">
                    <Text variant="strong">{value}</Text>
                    <Text variant="caption" tone="quiet">
                      {countOf(count, 'item')}
                    </Text>
                  </View>
                </Touchable>
              ))}
            </View>
          </Section>
          <Text role="heading" variant="label" tone="quiet" className="pl-1 pt-1">
            All products
          </Text>
        </>
      )}
    </>
  );
}
