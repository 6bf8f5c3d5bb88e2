import {useAppNavigation} from '../../navigation/use-app-navigation';
import {IconButton} from '../Button';

/** Stands beside a search bar. */
export function ScanButton() {
  const navigation = useAppNavigation();
  return (
    <IconButton
      icon="barcode-outline"
      tone="on-fill"
      label="Scan a barcode"
      onPress={() => navigation.navigate('Scanner')}
      className="min-h-12 min-w-12 bg-brand-fill"
    />
  );
}
