import {useState} from 'react';
import {View} from 'react-native';
import {formatCents} from '@supply/contract/money';
import type {Spend} from '@supply/contract/spend';
import {Button} from '../../../components/Button';
import {RowGroup} from '../../../components/Card';
import {ShareBar} from '../../../components/charts/ShareBar';
import {Icon} from '../../../components/Icon';
import {Section} from '../../../components/Section';
import {Segmented} from '../../../components/Segmented';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {type SpendFilters, useOpenSpendOrders} from '../../../hooks/use-open-spend-orders';
import {formatShare} from './share';

const FIRST_SHOWN = 6;
const MORE_SHOWN = 30;

interface Part {
  name: string;
  totalCents: number;
  filters: SpendFilters;
  /** Makes up the total without being one of the things compared. Always shown, and last. */
  isRemainder?: boolean;
}

const GROUPINGS = [
  {value: 'category', label: 'Category'},
  {value: 'costCenter', label: 'Cost center'},
  {value: 'person', label: 'Person'},
] as const;
type Grouping = (typeof GROUPINGS)[number]['value'];

const PARTS: Record<Grouping, (spend: Spend) => Part[]> = {
  category: ({categories, taxCents}) => [
    ...categories.map(row => ({...row, filters: {category: row.name}})),
    ...(taxCents > 0
      ? [{name: 'Tax', totalCents: taxCents, filters: {taxed: 'true'}, isRemainder: true}]
      : []),
  ],
  costCenter: ({costCenters}) =>
    costCenters.map(({name, totalCents}) =>
      name === null
        ? {name: 'No cost center', totalCents, filters: {noCostCenter: 'true'}, isRemainder: true}
        : {name, totalCents, filters: {costCenter: name}},
    ),
  person: ({people}) => people.map(row => ({...row, filters: {userId: row.id}})),
};

function PartRow({part, spend}: {part: Part; spend: Spend}) {
  const openOrders = useOpenSpendOrders();
  return (
    <Touchable
      onPress={() => openOrders(part.name, spend, part.filters)}
      className="flex-row items-center gap-2 py-3 pl-4 pr-3">
      <View className="flex-1 gap-1">
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
          <Text variant="strong" className="shrink">
            {part.name}
          </Text>
          <Text variant="strong">{formatCents(part.totalCents)}</Text>
        </View>
        <View className="flex-row items-center gap-2">
          <View className="flex-1">
            <ShareBar
              value={part.totalCents}
              whole={spend.totalCents}
              color={part.isRemainder ? 'edge' : 'brand'}
            />
          </View>
          <Text variant="caption" tone="quiet" className="min-w-9 text-right">
            {formatShare(part.totalCents, spend.totalCents)}
          </Text>
        </View>
      </View>
      <Icon name="chevron-forward" size={18} />
    </Touchable>
  );
}

function Parts({parts, spend}: {parts: Part[]; spend: Spend}) {
  const [shown, setShown] = useState(FIRST_SHOWN);
  const compared = parts.filter(part => !part.isRemainder);
  const hidden = compared.slice(shown);
  const hiddenCents = hidden.reduce((sum, part) => sum + part.totalCents, 0);
  const rowOf = (part: Part) => (
    <PartRow key={JSON.stringify(part.filters)} part={part} spend={spend} />
  );
  return (
    <RowGroup>
      {compared.slice(0, shown).map(rowOf)}
      {hidden.length > 0 && (
        <Button
          small
          variant="plain"
          icon="chevron-down"
          title={`${hidden.length} more · ${formatCents(hiddenCents)}`}
          onPress={() => setShown(shown + MORE_SHOWN)}
        />
      )}
      {parts.filter(part => part.isRemainder).map(rowOf)}
    </RowGroup>
  );
}

export function Breakdowns({spend}: {spend: Spend}) {
  const [grouping, setGrouping] = useState<Grouping>('category');
  return (
    <Section title="Where it went">
      <Segmented label="Spend by" value={grouping} options={GROUPINGS} onChange={setGrouping} />
      <Parts key={grouping} parts={PARTS[grouping](spend)} spend={spend} />
    </Section>
  );
}
