import {formatCents} from '@supply/contract/money';
import type {Profile} from '@supply/contract/profile';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {IconTile} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import {writeTo} from '../../../utils/contact';
import {approvalRule, mailSubject} from '../wording';

export function ApprovalRule(profile: Profile) {
  const {user, approver} = profile;
  const limit = formatCents(user.spendLimitCents);
  return (
    <Card>
      <IconTile name="shield-checkmark-outline" tone={approver ? 'brand' : 'good'} />
      <Text role="heading" variant="heading">
        {approvalRule(profile)}
      </Text>
      <Text variant="small" tone="quiet">
        {approver
          ? `The limit is for each order, tax included. An order of ${limit} or less is placed at once.`
          : `You have no approver, so every order is placed at once, even one over your ${limit} limit.`}
      </Text>
      {approver?.available === false && (
        <Banner
          tone="warning"
          message={`${approver.name} can no longer approve. Orders over your limit still wait, and your company's administrators decide them.`}
        />
      )}
      {approver?.available && (
        <Button
          variant="secondary"
          icon="mail-outline"
          title="E-mail your approver"
          onPress={() => writeTo(approver.email, mailSubject(profile))}
        />
      )}
    </Card>
  );
}
