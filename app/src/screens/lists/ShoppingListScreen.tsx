import {useCallback, useState} from 'react';
import type {ListItem, ShoppingList} from '@supply/contract/lists';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {AddedSheet} from '../../components/lists/AddedSheet';
import {ListsPending} from '../../components/lists/ListsPending';
import {ListScreen} from '../../components/ListScreen';
import {Screen} from '../../components/Screen';
import {SyncFailure} from '../../components/SyncFailure';
import type {ScreenProps} from '../../navigation/params';
import {useAppNavigation} from '../../navigation/use-app-navigation';
import {addAllToCart, type Addition} from '../../services/cart';
import {useAreListsLoaded, useLists, useMayEditList} from '../../services/lists';
import {syncNow} from '../../sync/sync';
import {ListHeading} from './components/ListHeading';
import {ListItemCard} from './components/ListItemCard';

function Items({list}: {list: ShoppingList}) {
  const navigation = useAppNavigation();
  const isEditable = useMayEditList()(list);
  const [ticked, setTicked] = useState<string[]>([]);
  const [addition, setAddition] = useState<Addition>();
  const toggle = useCallback(
    (sku: string) =>
      setTicked(skus => (skus.includes(sku) ? skus.filter(each => each !== sku) : [...skus, sku])),
    [],
  );
  const selected = list.items.filter(item => ticked.includes(item.sku));
  const add = (items: ListItem[]) => {
    setAddition(addAllToCart(items));
    setTicked([]);
  };
  return (
    <>
      <ListScreen
        items={list.items}
        keyOf={item => item.sku}
        renderItem={item => (
          <ListItemCard
            item={item}
            isEditable={isEditable}
            isSelected={ticked.includes(item.sku)}
            onToggle={toggle}
          />
        )}
        onRefresh={syncNow}
        before={
          <>
            <ListHeading list={list} isEditable={isEditable} />
            <SyncFailure />
          </>
        }
        empty={
          <EmptyState
            icon="list-outline"
            title="Nothing on this list yet"
            message={
              isEditable
                ? 'Open a product and choose Add to list.'
                : 'An approver or admin can add items to it.'
            }
            action={{title: 'Find products', onPress: () => navigation.navigate('ShopTab')}}
          />
        }
        footer={
          list.items.length > 0 && (
            <>
              {selected.length > 0 && (
                <Button title={`Add selected (${selected.length})`} onPress={() => add(selected)} />
              )}
              <Button
                variant={selected.length > 0 ? 'secondary' : 'primary'}
                icon="cart-outline"
                title="Add all to cart"
                onPress={() => add(list.items)}
              />
            </>
          )
        }
      />
      {addition && <AddedSheet {...addition} onClose={() => setAddition(undefined)} />}
    </>
  );
}

export function ShoppingListScreen({route, navigation}: ScreenProps<'List'>) {
  const list = useLists().find(({id}) => id === route.params.id);
  const isLoaded = useAreListsLoaded();
  if (list) {
    return <Items key={list.id} list={list} />;
  }
  return (
    <Screen onRefresh={syncNow}>
      <SyncFailure />
      {isLoaded ? (
        <EmptyState
          icon="list-outline"
          title="This list is gone"
          message="It was deleted, or it belongs to someone else."
          action={{title: 'See your lists', onPress: () => navigation.popTo('Lists')}}
        />
      ) : (
        <ListsPending />
      )}
    </Screen>
  );
}
