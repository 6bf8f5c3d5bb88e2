import {useState} from 'react';
import type {ShoppingList} from '@supply/contract/lists';
import type {Product} from '@supply/contract/products';
import {problemAddingTo, setListItem, useLists, useMayEditList} from '../../services/lists';
import {showToast} from '../../utils/toasts';
import {Button} from '../Button';
import {RowGroup} from '../Card';
import {Sheet} from '../Sheet';
import {Text} from '../Text';
import {describeList, ListRow} from './ListRow';
import {useNewListSheet} from './NewListSheet';

function ListPicker({product, onClose}: {product: Product; onClose: () => void}) {
  const lists = useLists().filter(useMayEditList());
  const [isCreating, setIsCreating] = useState(false);
  const addTo = (listId: string, name: string) => {
    setListItem(listId, product, 1);
    onClose();
    showToast(`Added to ${name}`);
  };
  const newList = useNewListSheet({onCreated: addTo, onClose});
  if (isCreating) {
    return <Sheet {...newList} />;
  }
  const rowFor = (list: ShoppingList) => {
    const isListed = list.items.some(item => item.sku === product.sku);
    const obstacle = isListed ? 'Already on this list' : problemAddingTo(list);
    return (
      <ListRow
        key={list.id}
        list={list}
        detail={obstacle ?? describeList(list)}
        {...(isListed && {icon: 'checkmark', tone: 'good'})}
        onPress={obstacle ? undefined : () => addTo(list.id, list.name)}
      />
    );
  };
  return (
    <Sheet
      title="Add to list"
      onClose={onClose}
      footer={
        <Button
          variant="secondary"
          icon="add"
          title="New list"
          onPress={() => setIsCreating(true)}
        />
      }>
      {lists.length > 0 ? (
        <RowGroup>{lists.map(rowFor)}</RowGroup>
      ) : (
        <Text tone="quiet">Start a list of what you order again and again.</Text>
      )}
    </Sheet>
  );
}

export function AddToList({product}: {product: Product}) {
  const [isOpen, setIsOpen] = useState(false);
  return product.discontinued ? null : (
    <>
      <Button
        variant="secondary"
        icon="list-outline"
        title="Add to list"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ListPicker product={product} onClose={() => setIsOpen(false)} />}
    </>
  );
}
