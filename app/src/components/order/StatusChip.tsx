import {type OrderStatus, STATUS_LABELS} from '@supply/contract/order-states';
import type {Tone} from '../../theme/tokens';
import {Chip} from '../Chip';

export const STATUS_TONES: Record<OrderStatus, Tone> = {
  pending_approval: 'warning',
  rejected: 'bad',
  submitted: 'brand',
  processing: 'brand',
  shipped: 'brand',
  delivered: 'good',
  ready_for_pickup: 'good',
  picked_up: 'good',
  cancelled: 'quiet',
};

export function StatusChip({status}: {status: OrderStatus}) {
  return <Chip label={STATUS_LABELS[status]} tone={STATUS_TONES[status]} />;
}
