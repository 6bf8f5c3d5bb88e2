import {useIsOnline} from '../../context/connectivity';
import {Banner} from '../Banner';
import {Skeleton} from '../Skeleton';

/** Stands in for lists that the server has yet to send. */
export function ListsPending() {
  return useIsOnline() ? (
    <Skeleton rows={1} />
  ) : (
    <Banner tone="quiet" message="Your lists will show when you reconnect." />
  );
}
