import {useIsOnline} from '../../context/connectivity';
import {useAppNavigation} from '../../navigation/use-app-navigation';
import {useSavedPrinters} from '../../services/printers';
import {RetryBanner} from '../Banner';
import {RowGroup} from '../Card';
import {Row} from '../Row';
import {Section} from '../Section';
import {SavedPrinterRow} from './SavedPrinterRow';

const MAX_OWN_SHOWN = 6;
/** The company's printers fill the card up to this many rows. */
const FILLED_TO = 3;

export function MyPrinters({withoutFinder}: {withoutFinder?: boolean}) {
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const {data: printers = [], error, refetch} = useSavedPrinters();
  const ownCount = printers.filter(printer => !printer.shared).length;
  const shown = printers.slice(0, Math.max(Math.min(ownCount, MAX_OWN_SHOWN), FILLED_TO));
  const seeAll = {
    title: 'See all',
    label: 'See all printers',
    onPress: () => navigation.push('Printers'),
  };
  if (withoutFinder && printers.length === 0) {
    return null;
  }
  return (
    <Section title="My printers" action={printers.length > 0 ? seeAll : undefined}>
      {isOnline && printers.length === 0 && (
        <RetryBanner error={error} onRetry={() => void refetch()} />
      )}
      <RowGroup>
        {shown.map(printer => (
          <SavedPrinterRow key={printer.id} printer={printer} />
        ))}
        {!withoutFinder && (
          <Row
            icon="color-fill-outline"
            title="Ink and toner finder"
            detail={printers.length === 0 ? 'Find what fits your printer, and save it' : null}
            onPress={() => navigation.push('Finder')}
          />
        )}
      </RowGroup>
    </Section>
  );
}
