import type {ReactNode} from 'react';
import {EmptyState} from '../../../components/EmptyState';
import {Loaded} from '../../../components/Loaded';
import {useAppNavigation} from '../../../navigation/use-app-navigation';
import type {KnownPrinter, useSavedPrinter} from '../../../services/printers';

type Props = ReturnType<typeof useSavedPrinter> & {children: (printer: KnownPrinter) => ReactNode};

/** Says that a saved printer is missing only once the server has been asked. */
export function LoadedPrinter({query, printer, children}: Props) {
  const navigation = useAppNavigation();
  if (!printer && query.isSuccess && query.fetchStatus === 'idle') {
    return (
      <EmptyState
        icon="print-outline"
        tone="quiet"
        title="Printer not found"
        message="It was removed, is no longer shared, or belongs to another company."
        action={{title: 'Find it by model', onPress: () => navigation.replace('Finder')}}
      />
    );
  }
  return <Loaded query={{...query, data: printer}}>{children}</Loaded>;
}
