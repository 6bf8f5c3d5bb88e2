import {useEffect, useState} from 'react';
import {View} from 'react-native';
import {MyPrinters} from '../../components/printers/MyPrinters';
import {ScanButton} from '../../components/product/ScanButton';
import {Screen} from '../../components/Screen';
import {SearchBar} from '../../components/SearchBar';
import {useDebounced} from '../../hooks/use-debounced';
import type {ScreenProps} from '../../navigation/params';
import {Brands} from './components/Brands';
import {FinderResults} from './components/FinderResults';

export function FinderScreen({route: {params}}: ScreenProps<'Finder'>) {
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
          <ScanButton forFinder />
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
