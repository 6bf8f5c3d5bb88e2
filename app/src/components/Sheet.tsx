import type {ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {IconButton} from './Button';
import {Overlay} from './Overlay';
import {Text} from './Text';

interface Props {
  title: string;
  onClose: () => void;
  /** Stays in view under the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
}

/** Open while it is mounted. Toasts sit behind it, so show its errors inside it. */
export function Sheet({title, onClose, footer, children}: Props) {
  const {bottom} = useSafeAreaInsets();
  return (
    <Overlay title={title} onClose={onClose} className="justify-end">
      <View
        className="max-h-[88%] w-full max-w-xl rounded-t-3xl border-t border-line bg-page"
        style={{paddingBottom: bottom}}>
        <View className="flex-row items-center py-2 pl-5 pr-2">
          <Text role="heading" variant="heading" className="flex-1">
            {title}
          </Text>
          <IconButton icon="close" label="Close" onPress={onClose} />
        </View>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-4 px-4 pb-4">
          {children}
        </ScrollView>
        {footer && <View className="gap-2 px-4 pb-4 pt-1">{footer}</View>}
      </View>
    </Overlay>
  );
}
