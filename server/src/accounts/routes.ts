import {getProfile} from '@supply/contract/profile';
import {endpoint} from '../platform/endpoint';
import {loadProfile} from './profile';

export const accountRoutes = [endpoint(getProfile, ({ctx, caller}) => loadProfile(ctx.db, caller))];
