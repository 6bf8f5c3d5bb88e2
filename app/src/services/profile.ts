import {useMutation, useQuery} from '@tanstack/react-query';
import {chooseDefaults, type Defaults, getProfile} from '@supply/contract/profile';
import {call} from './api';
import {queryClient} from './query-client';
import {savedQuery} from './saved-query';

const profileQuery = savedQuery(['profile'], signal => call(getProfile, {}, signal));

export const useProfile = () => useQuery(profileQuery);

export const refreshProfile = () =>
  queryClient.invalidateQueries({queryKey: profileQuery.queryKey});

export const useChooseDefaults = () =>
  useMutation({
    // Quick taps reach the server in the order in which they were made.
    scope: {id: 'defaults'},
    mutationFn: (body: Defaults) => call(chooseDefaults, {body}),
    onSuccess(profile) {
      queryClient.setQueryData(profileQuery.queryKey, profile);
      // Only a fetch renews the phone's copy.
      void refreshProfile();
    },
  });
