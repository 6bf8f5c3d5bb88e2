import {memo, useState} from 'react';
import {View} from 'react-native';
import {type ListItem, listNote} from '@supply/contract/lists';
import {Button, IconButton} from '../../../components/Button';
import {Icon} from '../../../components/Icon';
import {TextSheet} from '../../../components/lists/TextSheet';
import {Price} from '../../../components/product/Price';
import {ProductCard} from '../../../components/product/ProductCard';
import {Stepper} from '../../../components/Stepper';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {SwipeRow} from '../../../device/motion';
import {setListItem} from '../../../services/lists';
import {showToast} from '../../../utils/toasts';

interface Props {
  item: ListItem;
  isEditable: boolean;
  isSelected: boolean;
  onToggle: (sku: string) => void;
}

function Note({item: {listId, product, qty, note}}: {item: ListItem}) {
  const [isOpen, setIsOpen] = useState(false);
  const action = note ? 'Edit note' : 'Add note';
  return (
    <>
      <Button
        small
        variant="plain"
        title={action}
        label={`${action} for ${product.name}`}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <TextSheet
          title={action}
          label="Note"
          rule={listNote}
          initial={note ?? ''}
          action="Save note"
          onSave={text => setListItem(listId, product, qty, text)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export const ListItemCard = memo(({item, isEditable, isSelected, onToggle}: Props) => {
  const {listId, product, qty, note} = item;
  const remove = () => {
    setListItem(listId, product, 0);
    showToast('Removed from the list', 'quiet', {
      label: 'Undo',
      onPress: () => setListItem(listId, product, qty, note ?? ''),
    });
  };
  const removeButton = isEditable && (
    <IconButton icon="trash-outline" label={`Remove ${product.name}`} onPress={remove} />
  );
  const card = product.discontinued ? (
    <ProductCard
      product={product}
      price={
        <Text variant="small" tone="quiet" className="flex-1">
          {[`Qty ${qty}`, note].filter(Boolean).join(' · ')}
        </Text>
      }
      control={removeButton}
    />
  ) : (
    <ProductCard
      product={product}
      price={
        <Touchable
          role="checkbox"
          aria-checked={isSelected}
          aria-label={`Select ${product.name}`}
          onPress={() => onToggle(product.sku)}
          className="min-h-11 shrink flex-row items-center gap-2">
          <Icon
            name={isSelected ? 'checkbox' : 'square-outline'}
            tone={isSelected ? 'brand' : 'edge'}
            size={26}
          />
          <Price product={product} />
        </Touchable>
      }
      control={
        isEditable ? (
          <Stepper
            name={product.name}
            value={qty}
            onChange={next => setListItem(listId, product, next)}
          />
        ) : (
          <Text variant="strong" className="pr-1">
            Qty {qty}
          </Text>
        )
      }>
      {(!!note || isEditable) && (
        <View className="flex-row flex-wrap items-center justify-end pl-1">
          <Text variant="small" tone="quiet" className="shrink grow">
            {note}
          </Text>
          {isEditable && <Note item={item} />}
          {removeButton}
        </View>
      )}
    </ProductCard>
  );
  return isEditable ? <SwipeRow onRemove={remove}>{card}</SwipeRow> : card;
});
