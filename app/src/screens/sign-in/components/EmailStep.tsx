import {useState} from 'react';
import {email as emailRule, problemWith} from '@supply/contract/fields';
import {RetryBanner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Field} from '../../../components/Field';
import {Text} from '../../../components/Text';
import {fieldErrorsOf} from '../../../services/api-error';
import {useRequestCode} from '../../../services/auth';
import {DemoPeople} from './DemoPeople';

export function EmailStep({onSent}: {onSent: (email: string) => void}) {
  const [email, setEmail] = useState('');
  const [problem, setProblem] = useState<string>();
  const request = useRequestCode();
  const fieldError = problem ?? fieldErrorsOf(request.error).email;

  const type = (typed: string) => {
    setEmail(typed);
    setProblem(undefined);
    request.reset();
  };
  const send = (address = email) => {
    const found = problemWith(emailRule, address);
    setProblem(found);
    if (!found) {
      request.mutate(address, {onSuccess: () => onSent(emailRule.parse(address))});
    }
  };

  return (
    <>
      <Card>
        <Text role="heading" variant="heading">
          Sign in
        </Text>
        <Field
          label="Work e-mail"
          hint="We send a one-time code. There is no password."
          value={email}
          onChangeText={type}
          onSubmitEditing={() => send()}
          error={fieldError}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
        />
        {!fieldError && <RetryBanner error={request.error} />}
        <Button title="Send code" busy={request.isPending} onPress={send} />
      </Card>
      <DemoPeople onChoose={send} />
    </>
  );
}
