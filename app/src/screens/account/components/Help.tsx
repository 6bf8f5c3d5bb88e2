import type {Profile} from '@supply/contract/profile';
import {RowGroup} from '../../../components/Card';
import {Row} from '../../../components/Row';
import {Section} from '../../../components/Section';
import {dial, writeTo} from '../../../utils/contact';
import {mailSubject} from '../wording';

export function Help(profile: Profile) {
  const {repName, repEmail, repPhone} = profile.company;
  return (
    <Section title="Help">
      <RowGroup>
        {repName || repEmail || repPhone ? (
          <Row
            icon="headset-outline"
            title={repName ?? 'The supplies program'}
            detail="Your account representative"
          />
        ) : (
          <Row
            icon="headset-outline"
            tone="quiet"
            title="No representative yet"
            detail="Your company's account administrator can help."
          />
        )}
        {!!repPhone && (
          <Row
            icon="call-outline"
            tone="good"
            title="Call"
            detail={repPhone}
            onPress={() => dial(repPhone)}
          />
        )}
        {!!repEmail && (
          <Row
            icon="mail-outline"
            tone="good"
            title="E-mail"
            detail={repEmail}
            onPress={() => writeTo(repEmail, mailSubject(profile))}
          />
        )}
      </RowGroup>
    </Section>
  );
}
