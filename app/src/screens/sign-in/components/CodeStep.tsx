import {useState} from 'react';
import {SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_MINUTES} from '@supply/contract/auth';
import {Banner, RetryBanner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Field} from '../../../components/Field';
import {Text} from '../../../components/Text';
import {fieldErrorsOf} from '../../../services/api-error';
import {useCaughtCode, useDemoPeople, useRequestCode, useVerify} from '../../../services/auth';
import {showToast} from '../../../utils/toasts';
import {useAndroidBack} from '../use-android-back';

export function CodeStep({email, onBack}: {email: string; onBack: () => void}) {
  const [code, setCode] = useState('');
  const verify = useVerify();
  const resend = useRequestCode();
  const caughtCode = useCaughtCode(email, useDemoPeople().length > 0);
  const codeError = fieldErrorsOf(verify.error).code;
  useAndroidBack(onBack);

  const enter = (typed: string) => {
    const digits = typed.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
    setCode(digits);
    if (digits.length === SIGN_IN_CODE_LENGTH && digits !== code) {
      verify.mutate({email, code: digits});
    }
  };
  const sendAgain = () => {
    setCode('');
    verify.reset();
    resend.mutate(email, {onSuccess: () => showToast('A new code is on its way')});
  };

  return (
    <Card>
      <Text role="heading" variant="heading">
        Check your e-mail
      </Text>
      <Text tone="quiet">
        We sent a code and a link to {email}. They work for {SIGN_IN_CODE_MINUTES} minutes.
      </Text>
      {!!caughtCode && (
        <Banner
          icon="mail-open-outline"
          title="Demo mail"
          message={`The code is ${caughtCode}.`}
          action={{title: 'Use this code', onPress: () => enter(caughtCode)}}
        />
      )}
      <Field
        label="Six-digit code"
        value={code}
        onChangeText={enter}
        error={codeError}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
      />
      <RetryBanner error={resend.error ?? (!codeError && verify.error)} />
      <Button
        title="Sign in"
        disabled={code.length < SIGN_IN_CODE_LENGTH}
        busy={verify.isPending}
        onPress={() => verify.mutate({email, code})}
      />
      <Button
        small
        variant="plain"
        title="Send a new code"
        busy={resend.isPending}
        onPress={sendAgain}
      />
      <Button small variant="plain" title="Use another address" onPress={onBack} />
    </Card>
  );
}
