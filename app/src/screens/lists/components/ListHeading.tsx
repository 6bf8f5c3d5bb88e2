import {useState} from 'react';
import {View} from 'react-native';
import {listName, type ShoppingList} from '@supply/contract/lists';
import {IconButton} from '../../../components/Button';
import {Dialog} from '../../../components/Dialog';
import {describeList} from '../../../components/lists/ListRow';
import {TextSheet} from '../../../components/lists/TextSheet';
import {Text} from '../../../components/Text';
import {useAppNavigation} from '../../../navigation/use-app-navigation';
import {deleteList, renameList} from '../../../services/lists';

export function ListHeading({list, isEditable}: {list: ShoppingList; isEditable: boolean}) {
  const navigation = useAppNavigation();
  const [open, setOpen] = useState<'rename' | 'delete'>();
  const close = () => setOpen(undefined);
  return (
    <View className="flex-row items-start pl-1">
      <View className="flex-1">
        <Text role="heading" variant="heading">
          {list.name}
        </Text>
        <Text variant="small" tone="quiet">
          {describeList(list)}
          {!isEditable && ' · Read-only'}
        </Text>
      </View>
      {isEditable && (
        <>
          <IconButton
            icon="create-outline"
            tone="brand"
            label="Rename list"
            onPress={() => setOpen('rename')}
          />
          <IconButton
            icon="trash-outline"
            tone="bad"
            label="Delete list"
            onPress={() => setOpen('delete')}
          />
        </>
      )}
      {open === 'rename' && (
        <TextSheet
          title="Rename list"
          label="List name"
          rule={listName}
          initial={list.name}
          action="Save name"
          onSave={name => renameList(list.id, name)}
          onClose={close}
        />
      )}
      {open === 'delete' && (
        <Dialog
          title={`Delete ${list.name}?`}
          message={
            list.scope === 'company'
              ? 'It is deleted for everyone in your company. This cannot be undone.'
              : 'This cannot be undone.'
          }
          confirm="Yes, delete it"
          keep="Keep list"
          onConfirm={() => {
            navigation.goBack();
            deleteList(list.id);
          }}
          onClose={close}
        />
      )}
    </View>
  );
}
