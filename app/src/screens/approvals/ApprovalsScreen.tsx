import {EmptyState} from '../../components/EmptyState';
import {PagedScreen} from '../../components/ListScreen';
import {useApprovals} from '../../services/orders';
import {ApprovalCard} from './components/ApprovalCard';

export function ApprovalsScreen() {
  return (
    <PagedScreen
      query={useApprovals()}
      keyOf={order => order.id}
      renderItem={order => <ApprovalCard order={order} />}
      empty={
        <EmptyState
          icon="checkmark-done-outline"
          tone="good"
          title="All caught up"
          message="We will tell you when an order needs your approval."
        />
      }
    />
  );
}
