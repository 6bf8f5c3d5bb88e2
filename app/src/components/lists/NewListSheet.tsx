import {useState} from 'react';
import {listName, type ListScope} from '@supply/contract/lists';
import {createList, problemCreating, useMayEditList} from '../../services/lists';
import {FieldError} from '../Field';
import {Segmented} from '../Segmented';
import {Sheet} from '../Sheet';
import {Text} from '../Text';
import {useTextSheet} from './TextSheet';

const SCOPES = [
  {value: 'personal', label: 'Personal'},
  {value: 'company', label: 'Company'},
] as const;

const AUDIENCE: Record<ListScope, string> = {
  personal: 'Only you see this list.',
  company: 'Everyone in your company can order from it. Approvers and admins can change it.',
};

interface Props {
  onCreated: (listId: string, name: string) => void;
  onClose: () => void;
}

export function useNewListSheet({onCreated, onClose}: Props) {
  const mayEdit = useMayEditList();
  const [scope, setScope] = useState<ListScope>('personal');
  const problem = problemCreating(scope);
  return useTextSheet({
    title: 'New list',
    label: 'List name',
    rule: listName,
    action: 'Create list',
    disabled: !!problem,
    onSave: name => onCreated(createList(name, scope), name),
    onClose,
    children: (
      <>
        {mayEdit({scope: 'company'}) && (
          <Segmented label="Who it is for" value={scope} options={SCOPES} onChange={setScope} />
        )}
        <Text variant="small" tone="quiet">
          {AUDIENCE[scope]}
        </Text>
        <FieldError message={problem} />
      </>
    ),
  });
}

export const NewListSheet = (props: Props) => <Sheet {...useNewListSheet(props)} />;
