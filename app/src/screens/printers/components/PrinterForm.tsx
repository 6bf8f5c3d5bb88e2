import {useState} from 'react';
import {problemWith} from '@supply/contract/fields';
import {canApprove} from '@supply/contract/roles';
import {
  MAX_PRINTER_TEXT_LENGTH,
  type PrinterSettings,
  printerSettings,
} from '@supply/contract/saved-printers';
import {RetryBanner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {RowGroup} from '../../../components/Card';
import {Field} from '../../../components/Field';
import {Row} from '../../../components/Row';
import {Sheet} from '../../../components/Sheet';
import {Text} from '../../../components/Text';
import {useIsOnline} from '../../../context/connectivity';
import {useProfile} from '../../../services/profile';

interface Props {
  title: string;
  isOpen: boolean;
  initial: PrinterSettings;
  save: {isPending: boolean; error: unknown};
  onSave: (settings: PrinterSettings) => void;
  onClose: () => void;
}

/** Stays mounted while it is closed, so that a stray tap outside loses nothing typed. */
export function PrinterForm({title, isOpen, initial, save, onSave, onClose}: Props) {
  const isOnline = useIsOnline();
  const profile = useProfile().data;
  const [edits, setEdits] = useState<Partial<PrinterSettings>>({});
  if (!isOpen) {
    return null;
  }
  const settings = {...initial, ...edits};
  const edit = (change: Partial<PrinterSettings>) => setEdits({...edits, ...change});
  const textField = (name: 'nickname' | 'location') => ({
    value: settings[name],
    onChangeText: (value: string) => edit({[name]: value}),
    error: problemWith(printerSettings.shape[name], settings[name]),
    maxLength: MAX_PRINTER_TEXT_LENGTH,
  });
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <>
          <RetryBanner error={save.error} />
          {!isOnline && (
            <Text variant="small" tone="quiet">
              Saving a printer needs a connection.
            </Text>
          )}
          <Button
            title="Save printer"
            disabled={!isOnline || !!problemWith(printerSettings, settings)}
            busy={save.isPending}
            onPress={() => onSave(settings)}
          />
        </>
      }>
      <Field
        label="Nickname"
        hint="What people call it, such as Front desk."
        selectTextOnFocus
        {...textField('nickname')}
      />
      <Field label="Location" hint="Optional. A floor or a room." {...textField('location')} />
      {profile && canApprove(profile.user) && (
        <RowGroup>
          <Row
            icon="person-outline"
            title="Only me"
            selected={!settings.shared}
            onPress={() => edit({shared: false})}
          />
          <Row
            icon="business-outline"
            title="Share with the company"
            detail="Everyone finds it, and it gets a QR label"
            selected={settings.shared}
            onPress={() => edit({shared: true})}
          />
        </RowGroup>
      )}
    </Sheet>
  );
}
