import {useEffect} from 'react';
import {useAppSelector} from '../features/store';
import {SignInScreen} from '../screens/sign-in/SignInScreen';
import {keepInSync} from '../sync/keep-in-sync';
import {Tabs} from './Tabs';

function SignedIn() {
  useEffect(keepInSync, []);
  return <Tabs />;
}

export function Root() {
  const {status, userId} = useAppSelector(state => state.session);
  return status === 'signed-in' ? <SignedIn key={userId} /> : <SignInScreen />;
}
