import {useEffect, useState} from 'react';
import {AccessibilityInfo, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {SECOND} from '@supply/contract/time';
import {SlideIn} from '../device/motion';
import {useRoom} from '../hooks/use-room';
import type {Tone} from '../theme/tokens';
import {onToast, type Toast} from '../utils/toasts';
import {TONE_ICONS} from './Banner';
import {Button, IconButton} from './Button';
import {Icon} from './Icon';
import {Text} from './Text';

const EDGES: Record<Tone, string> = {
  brand: 'border-l-brand',
  good: 'border-l-good',
  warning: 'border-l-warning',
  bad: 'border-l-bad',
  quiet: 'border-l-quiet',
};

export function ToastHost() {
  const [toast, setToast] = useState<Toast>();
  const {top} = useSafeAreaInsets();
  const {isCramped} = useRoom();
  const dismiss = () => setToast(undefined);
  useEffect(() => onToast(setToast), []);
  useEffect(() => {
    if (toast) {
      AccessibilityInfo.announceForAccessibility(toast.message);
      const timer = setTimeout(
        dismiss,
        toast.tone === 'good' && !toast.action ? 3 * SECOND : 7 * SECOND,
      );
      return () => clearTimeout(timer);
    }
  }, [toast]);
  if (!toast) {
    return null;
  }
  const {message, tone, action} = toast;
  return (
    // It covers the header rather than the content, and lets taps through unless it has an action.
    <View
      role="status"
      className={`absolute inset-x-2 mt-1 ${action ? '' : 'pointer-events-none'}`}
      style={{top}}>
      <SlideIn>
        <View
          className={`flex-row flex-wrap items-center justify-end gap-x-2 rounded-2xl border border-l-[5px] border-line bg-card pl-3 pr-1 shadow-lg shadow-scrim ${EDGES[tone]}`}>
          <Icon name={TONE_ICONS[tone]} tone={tone} size={22} />
          <Text variant="strong" className={`flex-1 py-3 ${isCramped ? 'min-w-[80%]' : ''}`}>
            {message}
          </Text>
          {action && (
            <Button
              small
              variant="plain"
              title={action.label}
              onPress={() => {
                dismiss();
                action.onPress();
              }}
            />
          )}
          {action && <IconButton icon="close" label="Dismiss" onPress={dismiss} />}
        </View>
      </SlideIn>
    </View>
  );
}
