import {useState} from 'react';
import {View} from 'react-native';
import {ProductImage} from '../../../components/product/ProductImage';
import {Touchable} from '../../../components/Touchable';

export function Gallery({urls}: {urls: string[]}) {
  const [shown, setShown] = useState(0);
  return (
    <View className="items-center gap-2">
      <View>
        <ProductImage url={urls[shown] ?? urls[0]} size="detail" />
      </View>
      {urls.length > 1 && (
        <View
          role="radiogroup"
          aria-label="Pictures"
          className="flex-row flex-wrap justify-center gap-2">
          {urls.map((url, index) => (
            <Touchable
              key={index}
              role="radio"
              aria-checked={index === shown}
              aria-label={`Picture ${index + 1} of ${urls.length}`}
              onPress={() => setShown(index)}
              className={`rounded-2xl border-2 p-0.5 ${index === shown ? 'border-brand' : 'border-card'}`}>
              <ProductImage url={url} size="line" />
            </Touchable>
          ))}
        </View>
      )}
    </View>
  );
}
