import {useState} from 'react';
import {View} from 'react-native';
import type {Profile} from '@supply/contract/profile';
import {RowGroup} from '../../../components/Card';
import {Chip} from '../../../components/Chip';
import {Icon} from '../../../components/Icon';
import {QrCode} from '../../../components/QrCode';
import {Row} from '../../../components/Row';
import {Sheet} from '../../../components/Sheet';
import {Text} from '../../../components/Text';
import {useRoom} from '../../../hooks/use-room';
import {ROLES} from '../wording';

function initialsOf(name: string) {
  const letters = name.split(/\s+/).map(word => [...word][0] ?? '');
  return [...letters.slice(0, 1), ...letters.slice(1).slice(-1)].join('').toUpperCase();
}

function AccountCode({user, company, onClose}: Profile & {onClose: () => void}) {
  return (
    <Sheet title="Account code" onClose={onClose}>
      <View className="items-center gap-4 rounded-3xl bg-brand-fill p-5">
        <Text variant="label" tone="on-fill" className="text-center">
          {company.name}
        </Text>
        <QrCode
          value={company.accountNumber}
          label={`QR code of account ${company.accountNumber}`}
          size={220}
        />
        <View className="max-w-full">
          <Text selectable variant="figure" tone="on-fill" className="text-center">
            {company.accountNumber}
          </Text>
          <Text variant="small" tone="on-fill" className="text-center">
            {user.name}
          </Text>
        </View>
      </View>
      <Text variant="small" tone="quiet" className="text-center">
        Show this in a store. It also works offline.
      </Text>
    </Sheet>
  );
}

export function ProfileHeader(profile: Profile) {
  const {user, company} = profile;
  const [showsCode, setShowsCode] = useState(false);
  const {isCramped} = useRoom();
  return (
    <>
      <RowGroup>
        <View className="flex-row items-center gap-4 p-4">
          {!isCramped && (
            <View
              aria-hidden
              className="h-16 w-16 items-center justify-center rounded-full bg-brand-tint">
              <Text variant="figure" tone="brand" maxFontSizeMultiplier={1.2}>
                {initialsOf(user.name)}
              </Text>
            </View>
          )}
          <View className="flex-1 gap-0.5">
            <Text role="heading" variant="heading">
              {user.name}
            </Text>
            <Text selectable variant="small" tone="quiet" className="mb-1">
              {user.email}
            </Text>
            <Chip tone="brand" label={ROLES[user.role].name} />
          </View>
        </View>
        <Row
          icon="business-outline"
          title={company.name}
          detail={`Account ${company.accountNumber}`}
          trailing={<Icon name="qr-code-outline" tone="brand" size={24} />}
          onPress={() => setShowsCode(true)}
        />
      </RowGroup>
      {showsCode && <AccountCode {...profile} onClose={() => setShowsCode(false)} />}
    </>
  );
}
