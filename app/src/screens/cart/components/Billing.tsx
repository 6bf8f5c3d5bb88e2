import {useState} from 'react';
import {MAX_PO_LENGTH} from '@supply/contract/limits';
import type {Profile} from '@supply/contract/profile';
import {Card, RowGroup} from '../../../components/Card';
import {ChoiceSheet} from '../../../components/ChoiceSheet';
import {Field, FieldError} from '../../../components/Field';
import {Row} from '../../../components/Row';
import {Section} from '../../../components/Section';
import {type CheckoutDraft, draftChanged} from '../../../features/checkout';
import {useAppDispatch} from '../../../features/store';
import {costCenterChoices} from '../../../utils/choices';
import {useBilling} from '../use-billing';

export function Billing({profile, errors}: {profile: Profile; errors: Record<string, string>}) {
  const dispatch = useAppDispatch();
  const {requiresPO, costCenters, cardOnFile, terms} = profile.company;
  const {values, poProblem} = useBilling(profile);
  const [isChoosing, setIsChoosing] = useState(false);
  const change = (draft: CheckoutDraft) => dispatch(draftChanged(draft));
  return (
    <Section title="Billing">
      <Card>
        <Field
          label={requiresPO ? 'PO number' : 'PO number (optional)'}
          value={values.poNumber}
          onChangeText={poNumber => change({poNumber})}
          error={poProblem ?? errors.poNumber}
          maxLength={MAX_PO_LENGTH}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </Card>
      <RowGroup>
        {costCenters.length > 0 && (
          <Row
            icon="pricetag-outline"
            title="Cost center"
            detail={values.costCenter ?? 'No cost center'}
            onPress={() => setIsChoosing(true)}
          />
        )}
        <Row
          icon="document-text-outline"
          title="Account billing"
          detail={terms}
          selected={values.payment === 'account'}
          onPress={() => change({payment: 'account'})}
        />
        {!!cardOnFile && (
          <Row
            icon="card-outline"
            title="Card on file"
            detail={cardOnFile}
            selected={values.payment === 'card'}
            onPress={() => change({payment: 'card'})}
          />
        )}
      </RowGroup>
      <FieldError message={errors.costCenter ?? errors.payment} />
      {isChoosing && (
        <ChoiceSheet
          title="Cost center"
          choices={costCenterChoices(costCenters)}
          value={values.costCenter}
          onChoose={costCenter => change({costCenter})}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </Section>
  );
}
