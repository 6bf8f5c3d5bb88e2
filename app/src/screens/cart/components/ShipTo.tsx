import {useState} from 'react';
import {type Address, formatPlace} from '@supply/contract/profile';
import {RowGroup} from '../../../components/Card';
import {ChoiceSheet} from '../../../components/ChoiceSheet';
import {FieldError} from '../../../components/Field';
import {Row} from '../../../components/Row';
import {Section} from '../../../components/Section';
import {draftChanged} from '../../../features/checkout';
import {useAppDispatch} from '../../../features/store';
import {addressChoices} from '../../../utils/choices';

export function ShipTo({
  addresses,
  chosen,
  error,
}: {
  addresses: Address[];
  chosen?: Address;
  error?: string;
}) {
  const dispatch = useAppDispatch();
  const [isChoosing, setIsChoosing] = useState(false);
  return (
    <Section title="Ship to">
      <RowGroup>
        <Row
          icon="location-outline"
          title={chosen?.label ?? 'Choose an address'}
          detail={chosen && formatPlace(chosen)}
          onPress={() => setIsChoosing(true)}
        />
      </RowGroup>
      <FieldError message={error} />
      {isChoosing && (
        <ChoiceSheet
          title="Ship to"
          choices={addressChoices(addresses)}
          value={chosen?.id}
          onChoose={shipToId => dispatch(draftChanged({shipToId}))}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </Section>
  );
}
