import {nameOfPrinter} from '@supply/contract/printers';
import {useAppNavigation} from '../../navigation/use-app-navigation';
import {useModelSearch} from '../../services/printers';
import {RowGroup} from '../Card';
import {Row} from '../Row';

const ABOUT_SUPPLIES = /\b(ink|toner|cartridge)s?\b/i;

function Offer({detail, onPress}: {detail: string; onPress: () => void}) {
  return (
    <RowGroup>
      <Row icon="print-outline" title="Ink and toner finder" detail={detail} onPress={onPress} />
    </RowGroup>
  );
}

function ModelOffer({query}: {query: string}) {
  const navigation = useAppNavigation();
  const {data, isPlaceholderData} = useModelSearch({q: query});
  const [best, next] = data?.pages[0]?.items ?? [];
  if (!best || best.match === 'partial' || isPlaceholderData) {
    return null;
  }
  return best.match === 'exact' && next?.match !== 'exact' ? (
    <Offer
      detail={`Supplies that fit the ${nameOfPrinter(best)}`}
      onPress={() => navigation.push('Printer', {id: best.id})}
    />
  ) : (
    <Offer
      detail={`Choose your model of “${query}”`}
      onPress={() => navigation.push('Finder', {q: query})}
    />
  );
}

/** Above search results: offers the finder when the query is a printer model, or about supplies. */
export function FinderOffer({query}: {query: string}) {
  const navigation = useAppNavigation();
  if (/\d/.test(query)) {
    return <ModelOffer query={query} />;
  }
  return ABOUT_SUPPLIES.test(query) ? (
    <Offer detail="See only what fits your printer" onPress={() => navigation.push('Finder')} />
  ) : null;
}
