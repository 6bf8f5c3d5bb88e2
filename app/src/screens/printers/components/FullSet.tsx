import {useState} from 'react';
import {View} from 'react-native';
import {colorsNeeded, fullSet} from '@supply/contract/full-set';
import {formatCents} from '@supply/contract/money';
import {suppliesIn, type SupplyGroup, YIELD_TIERS, type YieldTier} from '@supply/contract/supplies';
import {countOf} from '@supply/contract/words';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Section} from '../../../components/Section';
import {Segmented} from '../../../components/Segmented';
import {Text} from '../../../components/Text';
import {useRoom} from '../../../hooks/use-room';
import {useCart} from '../../../services/cart';
import {addSupplies} from '../../../services/printers';
import {useAvailability} from '../../../services/stores';
import {showToast} from '../../../utils/toasts';
import {describeSupply, listOf, TIER_NAMES} from '../wording';
import {ColorMark} from './ColorMark';

/** Shows what the set holds before it is added. A printer with one color has no set. */
export function FullSet({groups, savedId}: {groups: SupplyGroup[]; savedId?: string}) {
  const {lines} = useCart();
  const availability = useAvailability(suppliesIn(groups).map(supply => supply.product));
  const {isCramped} = useRoom();
  const [chosenTier, setTier] = useState<YieldTier>();
  if (colorsNeeded(groups).length < 2) {
    return null;
  }
  const tiers = YIELD_TIERS.filter(tier =>
    fullSet(groups, tier, availability).supplies.some(supply => supply.yieldTier === tier),
  );
  const tier = tiers.find(each => each === chosenTier) ?? tiers[0] ?? 'standard';
  const {supplies, uncovered} = fullSet(groups, tier, availability);
  const products = supplies.map(supply => supply.product);
  const total = formatCents(products.reduce((sum, product) => sum + product.priceCents, 0));
  const isInCart = products.every(product => lines.some(line => line.sku === product.sku));
  const gap = uncovered.length > 0 && `Nothing in stock covers ${listOf(uncovered)}.`;

  function add() {
    if (addSupplies(products, savedId)) {
      const added = `Added ${countOf(products.length, 'item')} to the cart`;
      showToast(gap ? `${added}. ${gap}` : added, gap ? 'warning' : 'good');
    }
  }

  return (
    <Section title="Full set">
      <Card>
        {tiers.length > 1 && (
          <Segmented
            label="Yield"
            value={tier}
            options={tiers.map(value => ({value, label: `${TIER_NAMES[value]} yield`}))}
            onChange={setTier}
          />
        )}
        {supplies.length > 0 && (
          <View className="gap-1.5">
            {supplies.map(supply => (
              <View
                key={supply.product.sku}
                className="flex-row flex-wrap items-center justify-end gap-x-2">
                <ColorMark colors={supply.colors} size={18} />
                <Text variant="small" className={`flex-1 ${isCramped ? 'min-w-[80%]' : ''}`}>
                  {describeSupply(supply)}
                  {!supply.isOriginal && ' · Compatible'}
                </Text>
                <Text variant="strong">{formatCents(supply.product.priceCents)}</Text>
              </View>
            ))}
          </View>
        )}
        {gap && <Banner tone="warning" message={gap} />}
        {supplies.length > 0 && (
          <Button
            variant={isInCart ? 'secondary' : 'primary'}
            icon={isInCart ? 'checkmark' : 'cart-outline'}
            title={isInCart ? 'In the cart · Add another set' : `Add a full set · ${total}`}
            onPress={add}
          />
        )}
      </Card>
    </Section>
  );
}
