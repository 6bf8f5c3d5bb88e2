import {formatCents, subtotalOf} from '@supply/contract/money';
import {countOf} from '@supply/contract/words';
import {useAppNavigation} from '../navigation/use-app-navigation';
import {useCart} from '../services/cart';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

export function FloatingCart() {
  const navigation = useAppNavigation();
  const {lines} = useCart();
  if (lines.length === 0) {
    return null;
  }
  const summary = `${countOf(lines.length, 'item')} · ${formatCents(subtotalOf(lines))}`;
  return (
    <Touchable
      aria-label={`View cart: ${summary}`}
      onPress={() => navigation.navigate('CartTab', {screen: 'Cart', pop: true})}
      className="absolute bottom-3 min-h-12 max-w-[92%] flex-row items-center gap-2 self-center rounded-full bg-brand-fill px-5 shadow-lg shadow-scrim">
      <Icon name="cart" tone="on-fill" />
      <Text variant="strong" tone="on-fill" className="shrink">
        {summary}
      </Text>
      <Icon name="chevron-forward" tone="on-fill" size={16} />
    </Touchable>
  );
}
