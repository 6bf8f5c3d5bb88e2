import {View} from 'react-native';
import {countOf} from '@supply/contract/words';
import {Banner} from '../../../components/Banner';
import {CARD} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {Loaded} from '../../../components/Loaded';
import {Section} from '../../../components/Section';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {useRoom} from '../../../hooks/use-room';
import {useAppNavigation} from '../../../navigation/use-app-navigation';
import {usePrinterBrands} from '../../../services/printers';

export function Brands() {
  const navigation = useAppNavigation();
  const {isCramped} = useRoom();
  return (
    <Section title="Step 1 · Choose the brand">
      <Loaded query={usePrinterBrands()}>
        {brands => (
          <View className="flex-row flex-wrap gap-2">
            {brands.map(({name, modelCount}) => (
              <Touchable
                key={name}
                onPress={() => navigation.push('Models', {brand: name})}
                className={`${CARD} grow ${isCramped ? 'basis-full' : 'basis-2/5'} flex-row items-center gap-1 py-3 pl-4 pr-3`}>
                <View className="flex-1">
                  <Text variant="title">{name}</Text>
                  <Text variant="small" tone="quiet">
                    {countOf(modelCount, 'model')}
                  </Text>
                </View>
                <Icon name="chevron-forward" size={18} />
              </Touchable>
            ))}
            {brands.length === 0 && (
              <Banner message="The catalog lists no printers yet. Type the number on the old cartridge instead." />
            )}
          </View>
        )}
      </Loaded>
    </Section>
  );
}
