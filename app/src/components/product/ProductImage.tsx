import {Image} from 'expo-image';
import {useState} from 'react';
import {View} from 'react-native';
import type {PictureSize} from '@supply/contract/media';
import {API_URL} from '../../device/api-address';
import {Icon} from '../Icon';

const SIDES = {line: 48, list: 72, detail: 240};

/** Pictures on another host are used as they are. */
const addressOf = (url: string, size: PictureSize) =>
  url.startsWith('/') ? `${API_URL}${url}?size=${size}` : url;

export function ProductImage({url = '', size = 'list'}: {url?: string; size?: keyof typeof SIDES}) {
  const side = SIDES[size];
  const uri = addressOf(url, size === 'detail' ? 'detail' : 'list');
  const [failedUri, setFailedUri] = useState('');
  const isMissing = uri === '' || uri === failedUri;
  return (
    <View
      aria-hidden
      className={`items-center justify-center self-start overflow-hidden rounded-xl ${isMissing ? 'bg-raised' : ''}`}
      style={{width: side, height: side}}>
      {isMissing ? (
        <Icon name="cube-outline" size={side / 2} />
      ) : (
        <Image
          source={{uri}}
          alt=""
          contentFit="contain"
          cachePolicy="memory-disk"
          recyclingKey={uri}
          onError={() => setFailedUri(uri)}
          style={{width: side, height: side}}
        />
      )}
    </View>
  );
}
