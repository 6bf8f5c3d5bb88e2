import {useMutation, useQuery} from '@tanstack/react-query';
import {listDevices, signOutDevice, signOutOtherDevices} from '@supply/contract/devices';
import {MAX_PAGE_SIZE} from '@supply/contract/limits';
import {call} from './api';
import {queryClient} from './query-client';
import {savedQuery} from './saved-query';

export const devicesQuery = savedQuery(['devices'], async signal => {
  const {items} = await call(listDevices, {query: {limit: MAX_PAGE_SIZE}}, signal);
  return items;
});

export const useDevices = () => useQuery(devicesQuery);

/** Without an id, signs out every device but this one. */
export const useRemoteSignOut = () =>
  useMutation({
    mutationFn: (id?: string) =>
      id ? call(signOutDevice, {params: {id}}) : call(signOutOtherDevices, {}),
    onSettled: () => void queryClient.invalidateQueries({queryKey: devicesQuery.queryKey}),
  });
