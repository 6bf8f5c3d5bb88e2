import {View} from 'react-native';
import {nameOfPrinter} from '@supply/contract/printers';
import {useRoom} from '../../hooks/use-room';
import {useAppNavigation} from '../../navigation/use-app-navigation';
import type {KnownPrinter} from '../../services/printers';
import {useAvailability} from '../../services/stores';
import {formatAge} from '../../utils/dates';
import {Button} from '../Button';
import {Icon, IconTile} from '../Icon';
import {Text} from '../Text';
import {Touchable} from '../Touchable';
import {lastOrderedFor, productsToReorder, reorder} from './reorder';

export const describePrinter = ({model, location}: KnownPrinter) =>
  [nameOfPrinter(model), location].filter(Boolean).join(' · ');

export function ReorderButton({printer}: {printer: KnownPrinter}) {
  const availability = useAvailability(productsToReorder(printer));
  return (
    <Button
      small
      variant="secondary"
      title="Reorder"
      label={`Reorder for ${printer.nickname}`}
      onPress={() => reorder(printer, availability)}
    />
  );
}

export function SavedPrinterRow({printer}: {printer: KnownPrinter}) {
  const navigation = useAppNavigation();
  const {id, nickname, shared, lastOrder} = printer;
  const {isCramped} = useRoom();
  const [first, ...more] = lastOrderedFor(printer);
  return (
    <View className={`bg-card px-4 ${isCramped ? 'pb-3' : 'flex-row items-center gap-2'}`}>
      <Touchable
        onPress={() => navigation.push('SavedPrinter', {id})}
        className={`min-h-14 flex-row items-center gap-3 py-3 ${isCramped ? '' : 'flex-1'}`}>
        {!isCramped && <IconTile name={shared ? 'business-outline' : 'print-outline'} />}
        <View className="flex-1 gap-0.5">
          <Text variant="title" numberOfLines={2}>
            {nickname}
          </Text>
          <Text variant="small" tone="quiet" numberOfLines={2}>
            {describePrinter(printer)}
          </Text>
          {lastOrder && first && (
            <Text variant="caption" tone="quiet" numberOfLines={2}>
              {first.product.partNumber ?? first.product.name}
              {more.length > 0 && ` +${more.length}`}, {formatAge(lastOrder.at)}
            </Text>
          )}
        </View>
        {!lastOrder && <Icon name="chevron-forward" size={18} />}
      </Touchable>
      {lastOrder && <ReorderButton printer={printer} />}
    </View>
  );
}
