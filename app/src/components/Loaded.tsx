import type {ReactNode} from 'react';
import {useIsOnline} from '../context/connectivity';
import {RetryBanner} from './Banner';
import {EmptyState} from './EmptyState';
import {Skeleton} from './Skeleton';

export interface Loadable<Data> {
  data: Data | undefined;
  error: unknown;
  refetch: () => Promise<unknown>;
}

interface Props<Data> {
  query: Loadable<Data>;
  skeleton?: ReactNode;
  children?: (data: Data) => ReactNode;
}

/** A query's loading, offline and failed states. Data that is at hand stays in view through a failure. */
export function Loaded<Data>({query, skeleton = <Skeleton />, children}: Props<Data>) {
  const isOnline = useIsOnline();
  const retry = isOnline && (
    <RetryBanner error={query.error} onRetry={() => void query.refetch()} />
  );
  if (query.data !== undefined) {
    return (
      <>
        {retry}
        {children?.(query.data)}
      </>
    );
  }
  if (!isOnline) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="quiet"
        title="Not available offline"
        message="This loads as soon as you are back online."
      />
    );
  }
  return query.error ? retry : skeleton;
}
