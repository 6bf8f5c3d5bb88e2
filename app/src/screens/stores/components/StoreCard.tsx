import {memo} from 'react';
import {View} from 'react-native';
import {formatMiles} from '@supply/contract/distance';
import {hoursToday} from '@supply/contract/store-hours';
import {formatStoreAddress} from '@supply/contract/stores';
import {Chip} from '../../../components/Chip';
import {Icon} from '../../../components/Icon';
import {PromiseChip} from '../../../components/stores/PromiseChip';
import {StockLine} from '../../../components/stores/StockLine';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import type {StoreOffer} from '../../../services/store-offers';

const LINES_UNTIL_SELECTED = 3;

export interface NamedLine {
  sku: string;
  name: string;
  qty: number;
}

interface Props {
  offer: StoreOffer;
  lines: NamedLine[];
  isSelected: boolean;
  isMine: boolean;
  onSelect: (id: string) => void;
}

function StockSummary({offer: {lacks, hasEverything}}: Pick<Props, 'offer'>) {
  const filled = lacks.filter(units => units === 0).length;
  if (hasEverything) {
    return <Chip tone="good" icon="checkmark-circle" label="Has everything" />;
  }
  return (
    <Chip
      tone="warning"
      label={filled > 0 ? `Has ${filled} of ${lacks.length} items` : 'Not enough in stock'}
    />
  );
}

export const StoreCard = memo(({offer, lines, isSelected, isMine, onSelect}: Props) => {
  const shortFirst = lines
    .map((line, index) => ({...line, availableQty: line.qty - (offer.lacks[index] ?? 0)}))
    .sort((a, b) => Number(a.availableQty === a.qty) - Number(b.availableQty === b.qty));
  const shown = isSelected ? shortFirst : shortFirst.slice(0, LINES_UNTIL_SELECTED);
  const standsOut = offer.hasEverything && lines.length > 0;
  const border = isSelected ? 'border-brand' : standsOut ? 'border-good' : 'border-line';
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={() => onSelect(offer.id)}
      className={`gap-2 rounded-2xl bg-card ${border} ${isSelected ? 'border-2 p-[15px]' : 'border p-4'}`}>
      <View className="flex-row gap-3">
        <View className="flex-1 gap-0.5">
          <Text variant="title">{offer.name}</Text>
          <Text variant="small" tone="quiet">
            {formatStoreAddress(offer)}
          </Text>
          <Text variant="small" tone="quiet">
            {hoursToday(offer, offer.checkedAt)}
          </Text>
        </View>
        <View className="items-end gap-1">
          <Icon
            name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
            tone={isSelected ? 'brand' : 'edge'}
            size={24}
          />
          <Text variant="strong">{formatMiles(offer.miles)}</Text>
        </View>
      </View>
      <View className="flex-row flex-wrap gap-1">
        {lines.length > 0 && offer.readyBy && <StockSummary offer={offer} />}
        <PromiseChip {...offer} />
        {isMine && <Chip icon="star" label="My store" />}
      </View>
      {shown.length > 0 && (
        <View className="gap-1 border-t border-line pt-2">
          {shown.map(line => (
            <StockLine key={line.sku} {...line} />
          ))}
          {shown.length < lines.length && (
            <Text variant="caption" tone="brand">
              Show all {lines.length} items
            </Text>
          )}
        </View>
      )}
    </Touchable>
  );
});
