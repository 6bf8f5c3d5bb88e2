import {useState} from 'react';
import type {Profile} from '@supply/contract/profile';
import {ChoiceSheet} from '../../../components/ChoiceSheet';
import {Row} from '../../../components/Row';
import {costCenterChoices} from '../../../utils/choices';
import {useDefaultChoice} from '../use-default-choice';

export function DefaultCostCenter({user, company}: Profile) {
  const [isChoosing, setIsChoosing] = useState(false);
  const {choose} = useDefaultChoice();
  return (
    <>
      <Row
        icon="pricetag-outline"
        title="Default cost center"
        detail={user.defaultCostCenter ?? 'None chosen'}
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <ChoiceSheet
          title="Default cost center"
          choices={costCenterChoices(company.costCenters)}
          value={user.defaultCostCenter}
          onChoose={costCenter => choose({costCenter}, costCenter ?? 'no cost center')}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}
