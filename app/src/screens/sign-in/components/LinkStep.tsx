import {Linking, Platform} from 'react-native';
import {RetryBanner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Text} from '../../../components/Text';
import {APP_SCHEME} from '../../../navigation/scheme';
import {useVerify} from '../../../services/auth';
import {useAndroidBack} from '../use-android-back';

/** Waits for a tap, because mail scanners open links too. */
export function LinkStep({token, onBack}: {token: string; onBack: () => void}) {
  const verify = useVerify();
  useAndroidBack(onBack);
  return (
    <Card>
      <Text role="heading" variant="heading">
        Finish signing in
      </Text>
      <Text tone="quiet">You opened the link from your e-mail.</Text>
      <RetryBanner error={verify.error} />
      <Button title="Continue" busy={verify.isPending} onPress={() => verify.mutate({token})} />
      {Platform.OS === 'web' && (
        <Button
          variant="secondary"
          title="Open in app"
          onPress={() => void Linking.openURL(`${APP_SCHEME}app/sign-in#token=${token}`)}
        />
      )}
      <Button variant="plain" title="Use a code instead" onPress={onBack} />
    </Card>
  );
}
