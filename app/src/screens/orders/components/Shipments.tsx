import {View} from 'react-native';
import type {Order} from '@supply/contract/orders';
import {latestStep, type Shipment, stepLabel} from '@supply/contract/shipments';
import {Card} from '../../../components/Card';
import {Chip} from '../../../components/Chip';
import {Section} from '../../../components/Section';
import {Text} from '../../../components/Text';
import {Timeline} from '../../../components/Timeline';
import type {Tone} from '../../../theme/tokens';
import {formatDateTime} from '../../../utils/dates';

const toneOf = (code: string): Tone =>
  code === 'delivered' ? 'good' : code === 'exception' ? 'warning' : 'brand';

function ShipmentCard({shipment}: {shipment: Shipment}) {
  const latest = latestStep(shipment);
  const newestFirst = [...shipment.events].reverse();
  return (
    <Card>
      <View className="gap-0.5">
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Text variant="title" className="shrink">
            {shipment.carrier}
          </Text>
          {latest && <Chip label={stepLabel(latest.code)} tone={toneOf(latest.code)} />}
        </View>
        <Text variant="small" tone="quiet">
          Tracking number
        </Text>
        <Text selectable variant="strong">
          {shipment.trackingNumber}
        </Text>
      </View>
      <View className="h-px bg-line" />
      <Timeline
        steps={newestFirst.map(({at, code, text}) => ({
          title: stepLabel(code),
          detail: [formatDateTime(at), text].filter(Boolean).join(' · '),
        }))}
      />
    </Card>
  );
}

export function Shipments({order: {shipments}}: {order: Order}) {
  return shipments.length === 0 ? null : (
    <Section title={shipments.length === 1 ? 'Shipment' : 'Shipments'}>
      {shipments.map(shipment => (
        <ShipmentCard key={shipment.id} shipment={shipment} />
      ))}
    </Section>
  );
}
