import AsyncStorage from '@react-native-async-storage/async-storage';
import {useDispatch, useSelector} from 'react-redux';
import {onOtherTabSaved} from '../device/other-tabs';
import {queryClient} from '../services/query-client';
import {createStore} from './create-store';
import type {RootState} from './root-reducer';

const created = createStore(AsyncStorage);
export const {store, persistor} = created;

onOtherTabSaved(() => created.reload(() => queryClient.clear()));

export const useAppSelector = useSelector.withTypes<RootState>();
export const useAppDispatch = useDispatch.withTypes<typeof store.dispatch>();
