import type {ReactNode} from 'react';
import {View} from 'react-native';
import {messageOf} from '../services/api-error';
import {TINT, type Tone} from '../theme/tokens';
import {Button} from './Button';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';

export const TONE_ICONS: Record<Tone, IconName> = {
  brand: 'information-circle-outline',
  good: 'checkmark-circle-outline',
  warning: 'warning-outline',
  bad: 'alert-circle-outline',
  quiet: 'information-circle-outline',
};

interface Props {
  message?: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: {title: string; onPress: () => void; busy?: boolean; disabled?: boolean};
  children?: ReactNode;
}

export function Banner({
  title,
  message,
  tone = 'brand',
  icon = TONE_ICONS[tone],
  action,
  children,
}: Props) {
  return (
    <View
      role={tone === 'bad' ? 'alert' : undefined}
      aria-live={tone === 'bad' ? 'polite' : undefined}
      className={`flex-row gap-3 rounded-2xl p-3 ${TINT[tone]}`}>
      <Icon name={icon} tone={tone} />
      <View className="flex-1 gap-1">
        {!!title && (
          <Text variant="strong" tone={tone}>
            {title}
          </Text>
        )}
        {!!message && <Text variant="small">{message}</Text>}
        {children}
        {action && <Button small className="mt-1 self-start" {...action} />}
      </View>
    </View>
  );
}

/** Shows nothing without an error. */
export function RetryBanner({error, onRetry}: {error: unknown; onRetry?: () => void}) {
  return error ? (
    <Banner
      tone="bad"
      message={messageOf(error)}
      action={onRetry && {title: 'Try again', onPress: onRetry}}
    />
  ) : null;
}
