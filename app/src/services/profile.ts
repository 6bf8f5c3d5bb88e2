import {useQuery} from '@tanstack/react-query';
import {getProfile} from '@supply/contract/profile';
import {call} from './api';
import {savedQuery} from './saved-query';

export const profileQuery = savedQuery(['profile'], signal => call(getProfile, {}, signal));

export const useProfile = () => useQuery(profileQuery);
