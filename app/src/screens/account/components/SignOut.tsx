import {useState} from 'react';
import {countOf} from '@supply/contract/words';
import {Button} from '../../../components/Button';
import {Dialog} from '../../../components/Dialog';
import {useAppSelector} from '../../../features/store';
import {endSession} from '../../../services/tokens';

export function SignOut() {
  const [isAsking, setIsAsking] = useState(false);
  const unsynced = useAppSelector(state => state.queue.length);
  const warning =
    unsynced > 0 ? ` You will lose ${countOf(unsynced, 'change')} not yet synced.` : '';
  return (
    <>
      <Button
        variant="danger"
        icon="log-out-outline"
        title="Sign out"
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <Dialog
          title="Sign out?"
          message={`Your account information is removed from this device.${warning}`}
          confirm="Yes, sign out"
          keep="Stay signed in"
          onConfirm={() => void endSession()}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
