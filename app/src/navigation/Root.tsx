import {lazy, Suspense, useEffect} from 'react';
import {IS_COUNTER_PAGE} from '../device/counter-page';
import {useAppSelector} from '../features/store';
import {SignInScreen} from '../screens/sign-in/SignInScreen';
import {followEvents} from '../sync/follow-events';
import {keepInSync} from '../sync/keep-in-sync';
import {pushChannel} from '../sync/push';
import {Tabs} from './Tabs';

const CounterPage = lazy(() => import('../screens/counter/CounterPage'));

function SignedIn() {
  useEffect(keepInSync, []);
  useEffect(() => followEvents(pushChannel), []);
  return <Tabs />;
}

export function Root() {
  const {status, userId} = useAppSelector(state => state.session);
  if (IS_COUNTER_PAGE) {
    return (
      <Suspense>
        <CounterPage />
      </Suspense>
    );
  }
  return status === 'signed-in' ? <SignedIn key={userId} /> : <SignInScreen />;
}
