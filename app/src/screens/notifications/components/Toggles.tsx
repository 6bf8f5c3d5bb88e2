import {Switch} from 'react-native';
import type {NotificationPrefs} from '@supply/contract/notifications';
import {RetryBanner} from '../../../components/Banner';
import {RowGroup} from '../../../components/Card';
import {Row} from '../../../components/Row';
import {Sheet} from '../../../components/Sheet';
import {Text} from '../../../components/Text';
import {useColors} from '../../../context/theme';
import {useSetPrefs} from '../../../services/notifications';

const TOGGLES = [
  {
    key: 'orderStatus',
    icon: 'receipt-outline',
    title: 'Order status',
    detail: 'Packing, ready for pickup, cancelled',
  },
  {key: 'shipping', icon: 'cube-outline', title: 'Shipping', detail: 'From dispatch to drop-off'},
  {
    key: 'approvals',
    icon: 'checkmark-done-outline',
    title: 'Approvals',
    detail: 'Requests and decisions',
  },
] as const;

export function Toggles({prefs, onClose}: {prefs: NotificationPrefs; onClose: () => void}) {
  const colors = useColors();
  const save = useSetPrefs();
  const shown = {...prefs, ...(save.isPending && save.variables)};
  return (
    <Sheet title="Alert me about" onClose={onClose}>
      <RowGroup>
        {TOGGLES.map(({key, ...row}) => (
          <Row
            key={key}
            {...row}
            trailing={
              <Switch
                aria-label={row.title}
                value={shown[key]}
                onValueChange={isOn => save.mutate({[key]: isOn})}
                trackColor={{false: colors.edge, true: colors['brand-fill']}}
                thumbColor={colors['on-fill']}
                {...{activeThumbColor: colors['on-fill']}}
              />
            }
          />
        ))}
      </RowGroup>
      <RetryBanner error={save.error} />
      <Text variant="small" tone="quiet">
        These govern alerts on your devices and by e-mail. The inbox keeps everything.
      </Text>
    </Sheet>
  );
}
