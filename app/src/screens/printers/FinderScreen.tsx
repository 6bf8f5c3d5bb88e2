import {useEffect, useState} from 'react';
import {View} from 'react-native';
import {IconButton} from '../../components/Button';
import {MyPrinters} from '../../components/printers/MyPrinters';
import {Screen} from '../../components/Screen';
import {SearchBar} from '../../components/SearchBar';
import {useDebounced} from '../../hooks/use-debounced';
import type {ScreenProps} from '../../navigation/params';
import {Brands} from './components/Brands';
import {FinderResults} from './components/FinderResults';

export function FinderScreen({navigation, route: {params}}: ScreenProps<'Finder'>) {
  const [text, setText] = useState(params?.q ?? '');
  const typed = useDebounced(text.trim());
  // The Scanner comes back with new params.
  useEffect(() => setText(current => params?.q ?? current), [params]);
  return (
    <Screen
      shopping
      top={
        <View className="flex-row gap-2">
          <SearchBar
            label="Model or cartridge number"
            value={text}
            onChangeText={setText}
            className="flex-1"
          />
          <IconButton
            icon="barcode-outline"
            tone="on-fill"
            label="Scan the old box or a printer label"
            onPress={() => navigation.navigate('Scanner', {for: 'finder'})}
            className="min-h-12 min-w-12 bg-brand-fill"
          />
        </View>
      }>
      {typed ? (
        <FinderResults typed={typed} />
      ) : (
        <>
          <Brands />
          <MyPrinters withoutFinder />
        </>
      )}
    </Screen>
  );
}
