import {canApprove} from '@supply/contract/roles';
import {countOf} from '@supply/contract/words';
import {RowGroup} from '../../../components/Card';
import {Row} from '../../../components/Row';
import {useAppNavigation} from '../../../navigation/use-app-navigation';
import {useApprovals} from '../../../services/orders';
import {useProfile} from '../../../services/profile';

export function ApprovalsCard() {
  const navigation = useAppNavigation();
  const user = useProfile().data?.user;
  const isApprover = !!user && canApprove(user);
  const waiting = useApprovals(isApprover).data?.pages[0]?.total;
  if (!isApprover) {
    return null;
  }
  return (
    <RowGroup>
      <Row
        icon="checkmark-done-outline"
        tone={waiting ? 'warning' : 'good'}
        title={waiting ? `${countOf(waiting, 'order')} to approve` : 'Approvals'}
        detail={waiting === 0 ? 'Nothing is waiting for you' : 'Approve with one tap'}
        onPress={() => navigation.navigate('Approvals')}
      />
    </RowGroup>
  );
}
