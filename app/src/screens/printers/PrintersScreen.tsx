import {useState} from 'react';
import {View} from 'react-native';
import {Button} from '../../components/Button';
import {RowGroup} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {ListScreen} from '../../components/ListScreen';
import {Loaded} from '../../components/Loaded';
import {SavedPrinterRow} from '../../components/printers/SavedPrinterRow';
import {SearchBar} from '../../components/SearchBar';
import {Section} from '../../components/Section';
import {SwipeRow} from '../../device/motion';
import type {ScreenProps} from '../../navigation/params';
import {type KnownPrinter, useSavedPrinters} from '../../services/printers';
import {RemovePrinter} from './components/RemovePrinter';
import {matchingPrinters} from './matching-printers';

export function PrintersScreen({navigation}: ScreenProps<'Printers'>) {
  const query = useSavedPrinters();
  const [typed, setTyped] = useState('');
  const [removing, setRemoving] = useState<KnownPrinter>();
  const printers = matchingPrinters(query.data ?? [], typed);

  function renderPrinter(printer: KnownPrinter) {
    const card = (
      <RowGroup>
        <SavedPrinterRow printer={printer} />
      </RowGroup>
    );
    const row = printer.canEdit ? (
      <SwipeRow onRemove={() => setRemoving(printer)}>{card}</SwipeRow>
    ) : (
      card
    );
    const startsSection = printers.find(({shared}) => shared === printer.shared) === printer;
    return startsSection ? (
      <Section title={printer.shared ? 'Company printers' : 'My printers'}>{row}</Section>
    ) : (
      row
    );
  }

  return (
    <View className="flex-1">
      <ListScreen
        shopping
        top={
          <SearchBar label="Nickname, location or model" value={typed} onChangeText={setTyped} />
        }
        items={printers}
        keyOf={printer => printer.id}
        renderItem={renderPrinter}
        before={(!query.data || !!query.error) && <Loaded query={query} />}
        empty={
          query.data && (
            <EmptyState
              icon="print-outline"
              title={typed ? 'No saved printer matches' : 'No saved printers'}
              message="Find the model, then save it to reach its cartridges in one tap."
            />
          )
        }
        after={
          <Button
            variant="secondary"
            icon="add"
            title="Add a printer"
            onPress={() => navigation.push('Finder')}
          />
        }
        onRefresh={query.refetch}
      />
      {removing && <RemovePrinter printer={removing} onClose={() => setRemoving(undefined)} />}
    </View>
  );
}
