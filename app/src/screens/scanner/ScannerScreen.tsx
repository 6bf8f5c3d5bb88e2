import {useIsFocused} from '@react-navigation/native';
import {useState} from 'react';
import {ScreenFrame} from '../../components/Screen';
import type {ScreenProps} from '../../navigation/params';
import {LookupNotice} from './components/LookupNotice';
import {ManualEntry} from './components/ManualEntry';
import {QuickAddSheet} from './components/QuickAddSheet';
import {Viewfinder} from './components/Viewfinder';
import {useIsInForeground} from './use-camera-access';
import {useScanning} from './use-scanning';

export function ScannerScreen({navigation, route}: ScreenProps<'Scanner'>) {
  const isForFinder = route.params?.for === 'finder';
  const isFocused = useIsFocused();
  const isWatching = useIsInForeground() && isFocused;
  const [typed, setTyped] = useState('');
  const {lookup, lookUp, onCodes, resume} = useScanning(isWatching, ({sku}) => {
    setTyped('');
    if (isForFinder) {
      navigation.popTo('Finder', {q: sku});
    }
  });
  return (
    <ScreenFrame
      shopping={!isForFinder}
      footer={
        <>
          <LookupNotice lookup={lookup} onRetry={lookUp} />
          <ManualEntry code={typed} onChange={setTyped} onSubmit={lookUp} busy={lookup.isPending} />
        </>
      }>
      <Viewfinder
        isOn={isWatching}
        hint={isForFinder ? 'Point at the cartridge’s barcode' : 'Point at a barcode or QR code'}
        onCodes={onCodes}
      />
      {lookup.data && isFocused && !isForFinder && (
        <QuickAddSheet product={lookup.data} onClose={resume} />
      )}
    </ScreenFrame>
  );
}
