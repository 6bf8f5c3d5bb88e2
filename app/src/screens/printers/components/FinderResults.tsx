import {RetryBanner} from '../../../components/Banner';
import {RowGroup} from '../../../components/Card';
import {EmptyState} from '../../../components/EmptyState';
import {Loaded} from '../../../components/Loaded';
import {SavedPrinterRow} from '../../../components/printers/SavedPrinterRow';
import {Section} from '../../../components/Section';
import {useIsOnline} from '../../../context/connectivity';
import {useCartridgeSearch, useModelSearch, useSavedPrinters} from '../../../services/printers';
import {matchingPrinters} from '../matching-printers';
import {CartridgeCard} from './CartridgeCard';
import {ModelRows} from './ModelRows';
import {ShowMore} from './ShowMore';

const MAX_SAVED_SHOWN = 10;

/** What one typed number can be: a saved printer, a model, or a cartridge. */
export function FinderResults({typed}: {typed: string}) {
  const isOnline = useIsOnline();
  const saved = matchingPrinters(useSavedPrinters().data ?? [], typed);
  const modelSearch = useModelSearch({q: typed});
  const cartridgeSearch = useCartridgeSearch(typed);
  const models = modelSearch.data?.pages.flatMap(page => page.items);
  const cartridges = cartridgeSearch.data?.pages.flatMap(page => page.items);

  const modelSection = !!models?.length && (
    <Section key="models" title="Printer models">
      <ModelRows printers={models} typed={typed} />
      <ShowMore what="models" query={modelSearch} />
    </Section>
  );
  const cartridgeSection = !!cartridges?.length && (
    <Section key="cartridges" title="Cartridges with this number">
      {cartridges.map(cartridge => (
        <CartridgeCard key={cartridge.product.sku} {...cartridge} />
      ))}
      <ShowMore what="cartridges" query={cartridgeSearch} />
    </Section>
  );
  const isAModel = models?.[0]?.match === 'exact' || models?.[0]?.match === 'longer';

  return (
    <>
      {saved.length > 0 && (
        <Section title="Saved printers">
          <RowGroup>
            {saved.slice(0, MAX_SAVED_SHOWN).map(printer => (
              <SavedPrinterRow key={printer.id} printer={printer} />
            ))}
          </RowGroup>
        </Section>
      )}
      <Loaded query={{...modelSearch, data: models}}>
        {() => (
          <>
            <RetryBanner
              error={isOnline && cartridgeSearch.error}
              onRetry={() => void cartridgeSearch.refetch()}
            />
            {isAModel ? [modelSection, cartridgeSection] : [cartridgeSection, modelSection]}
            {saved.length === 0 && !modelSection && cartridges?.length === 0 && (
              <EmptyState
                icon="search-outline"
                title={`Nothing is listed as “${typed}”`}
                message="Check the number on the front of the printer or on the old cartridge, or scan its box."
              />
            )}
          </>
        )}
      </Loaded>
    </>
  );
}
