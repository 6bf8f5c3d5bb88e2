import {useState} from 'react';
import {EmptyState} from '../../components/EmptyState';
import {Loaded} from '../../components/Loaded';
import {Screen} from '../../components/Screen';
import {SearchBar} from '../../components/SearchBar';
import {Section} from '../../components/Section';
import {useDebounced} from '../../hooks/use-debounced';
import type {ScreenProps} from '../../navigation/params';
import {useModelSearch} from '../../services/printers';
import {ModelRows} from './components/ModelRows';
import {ShowMore} from './components/ShowMore';

export function ModelsScreen({navigation, route}: ScreenProps<'Models'>) {
  const {brand, sku} = route.params ?? {};
  const [text, setText] = useState('');
  const typed = useDebounced(text.trim());
  const query = useModelSearch({brand, sku, q: typed});
  const models = query.data?.pages.flatMap(page => page.items);
  return (
    <Screen
      top={
        <SearchBar
          label={brand ? `Search ${brand} models` : 'Search models'}
          value={text}
          onChangeText={setText}
          autoFocus={!sku}
        />
      }>
      <Loaded query={{...query, data: models}}>
        {printers =>
          printers.length > 0 ? (
            <Section title={sku ? `Printers that SKU ${sku} fits` : 'Step 2 · Choose the model'}>
              <ModelRows printers={printers} typed={typed} />
              <ShowMore what="models" query={query} />
            </Section>
          ) : (
            <EmptyState
              icon="search-outline"
              title={sku ? 'Not listed for this model' : 'No such model is listed'}
              message="Check the number on the front of the printer, or try the one on the old cartridge."
              action={{
                title: 'Search all printers and cartridges',
                onPress: () => navigation.popTo('Finder', {q: typed}),
              }}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
