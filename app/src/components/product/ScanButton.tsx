import {useAppNavigation} from '../../navigation/use-app-navigation';
import {IconButton} from '../Button';

/** Stands beside a search bar. */
export function ScanButton({forFinder}: {forFinder?: boolean}) {
  const navigation = useAppNavigation();
  return (
    <IconButton
      icon="barcode-outline"
      tone="on-fill"
      label={forFinder ? 'Scan the old box or a printer label' : 'Scan a barcode'}
      onPress={() => navigation.navigate('Scanner', forFinder ? {for: 'finder'} : undefined)}
      className="min-h-12 min-w-12 bg-brand-fill"
    />
  );
}
