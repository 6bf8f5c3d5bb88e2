import {useState} from 'react';
import type {Device} from '@supply/contract/devices';
import {RetryBanner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {RowGroup} from '../../components/Card';
import {Dialog} from '../../components/Dialog';
import {Loaded} from '../../components/Loaded';
import {Row} from '../../components/Row';
import {Screen} from '../../components/Screen';
import {Section} from '../../components/Section';
import {useIsOnline} from '../../context/connectivity';
import {useDevices, useRemoteSignOut} from '../../services/devices';
import {formatAge, formatDate} from '../../utils/dates';
import {showToast} from '../../utils/toasts';
import {Freshness} from './components/Freshness';

const iconOf = ({name}: Device) =>
  name.startsWith('Browser') ? 'globe-outline' : 'phone-portrait-outline';

function OtherDevices({devices}: {devices: Device[]}) {
  const signOut = useRemoteSignOut();
  const disabled = !useIsOnline() || signOut.isPending;
  const [asked, setAsked] = useState<{id?: string; name: string}>();
  return (
    <Section title="Other devices">
      <RetryBanner error={signOut.error} />
      <RowGroup>
        {devices.length === 0 && (
          <Row icon="shield-checkmark-outline" tone="good" title="You are signed in nowhere else" />
        )}
        {devices.map(device => (
          <Row
            key={device.id}
            icon={iconOf(device)}
            tone="quiet"
            title={device.name}
            detail={`Last used ${formatAge(device.lastUsedAt)}\nSigned in ${formatDate(device.signedInAt)}`}
            trailing={
              <Button
                small
                variant="danger"
                title="Sign out"
                label={`Sign out ${device.name}`}
                disabled={disabled}
                onPress={() => setAsked(device)}
              />
            }
          />
        ))}
      </RowGroup>
      {devices.length > 1 && (
        <Button
          variant="danger"
          title="Sign out all other devices"
          disabled={disabled}
          onPress={() => setAsked({name: 'all other devices'})}
        />
      )}
      {asked && (
        <Dialog
          title={`Sign out ${asked.name}?`}
          message="Access ends at once. Saved account information is removed when a device next connects."
          confirm="Yes, sign out"
          keep="Keep signed in"
          onConfirm={() =>
            signOut.mutate(asked.id, {onSuccess: () => showToast(`Signed out ${asked.name}`)})
          }
          onClose={() => setAsked(undefined)}
        />
      )}
    </Section>
  );
}

export function DevicesScreen() {
  const query = useDevices();
  const current = query.data?.find(device => device.current);
  return (
    <Screen onRefresh={query.refetch}>
      <Freshness queries={[query]} />
      {current && (
        <Section title="This device">
          <RowGroup>
            <Row
              icon={iconOf(current)}
              title={current.name}
              detail={`In use now · Signed in ${formatDate(current.signedInAt)}`}
            />
          </RowGroup>
        </Section>
      )}
      <Loaded query={query}>
        {devices => <OtherDevices devices={devices.filter(device => !device.current)} />}
      </Loaded>
    </Screen>
  );
}
