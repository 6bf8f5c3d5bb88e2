import {skipToken, useQuery} from '@tanstack/react-query';
import {useIsOnline} from '../context/connectivity';
import {SYNC_KEY, syncNow} from '../sync/sync';
import {RetryBanner} from './Banner';

/** Says when queued edits cannot reach a server that seems to be online. They stay queued. */
export function SyncFailure() {
  const {data} = useQuery<{failure: unknown}>({queryKey: SYNC_KEY, queryFn: skipToken});
  return useIsOnline() ? (
    <RetryBanner error={data?.failure} onRetry={() => void syncNow()} />
  ) : null;
}
