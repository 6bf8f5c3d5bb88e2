import {Image} from 'expo-image';
import {View} from 'react-native';
import {API_URL} from '../../device/api-address';

const SIZES = {line: 48, list: 72, detail: 240};

export function ProductImage({url = '', size = 'list'}: {url?: string; size?: keyof typeof SIZES}) {
  const side = SIZES[size];
  const uri = url.startsWith('/')
    ? `${API_URL}${url}?size=${size === 'detail' ? 'detail' : 'list'}`
    : url;
  return (
    <View aria-hidden className="self-start overflow-hidden rounded-xl bg-raised">
      <Image
        source={{uri}}
        alt=""
        contentFit="contain"
        recyclingKey={uri}
        style={{width: side, height: side}}
      />
    </View>
  );
}
