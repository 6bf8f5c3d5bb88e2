import type {ComponentProps} from 'react';
import type {ShoppingList} from '@supply/contract/lists';
import {countOf} from '@supply/contract/words';
import {Row} from '../Row';

export const describeList = ({scope, items}: ShoppingList) =>
  `${scope === 'company' ? 'Company' : 'Personal'} · ${countOf(items.length, 'item')}`;

type Props = {list: ShoppingList} & Partial<ComponentProps<typeof Row>>;

export function ListRow({list, ...row}: Props) {
  return (
    <Row
      icon={list.scope === 'company' ? 'business-outline' : 'list-outline'}
      title={list.name}
      detail={describeList(list)}
      {...row}
    />
  );
}
