import {useState} from 'react';
import {listScope} from '@supply/contract/lists';
import {countOf} from '@supply/contract/words';
import {Button} from '../../components/Button';
import {RowGroup} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {ListRow} from '../../components/lists/ListRow';
import {ListsPending} from '../../components/lists/ListsPending';
import {NewListSheet} from '../../components/lists/NewListSheet';
import {Screen} from '../../components/Screen';
import {Section} from '../../components/Section';
import {SyncFailure} from '../../components/SyncFailure';
import type {ScreenProps} from '../../navigation/params';
import {useAreListsLoaded, useLists} from '../../services/lists';
import {syncNow} from '../../sync/sync';

const TITLES = {personal: 'My lists', company: 'Company lists'};

export function ListsScreen({navigation}: ScreenProps<'Lists'>) {
  const lists = useLists();
  const isLoaded = useAreListsLoaded();
  const [isCreating, setIsCreating] = useState(false);
  const open = (id: string) => navigation.navigate('List', {id});
  return (
    <Screen
      onRefresh={syncNow}
      footer={<Button icon="add" title="New list" onPress={() => setIsCreating(true)} />}>
      <SyncFailure />
      {listScope.options.map(scope => {
        const inScope = lists.filter(list => list.scope === scope);
        return (
          inScope.length > 0 && (
            <Section key={scope} title={TITLES[scope]}>
              <RowGroup>
                {inScope.map(list => (
                  <ListRow
                    key={list.id}
                    list={list}
                    detail={countOf(list.items.length, 'item')}
                    onPress={() => open(list.id)}
                  />
                ))}
              </RowGroup>
            </Section>
          )
        );
      })}
      {!isLoaded && <ListsPending />}
      {isLoaded && lists.length === 0 && (
        <EmptyState
          icon="list-outline"
          title="No lists yet"
          message="Keep what you order again and again on a list, then add it all to the cart with one tap."
        />
      )}
      {isCreating && <NewListSheet onCreated={open} onClose={() => setIsCreating(false)} />}
    </Screen>
  );
}
