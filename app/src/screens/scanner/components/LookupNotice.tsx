import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';
import {Banner, RetryBanner} from '../../../components/Banner';
import {Text} from '../../../components/Text';
import {useIsOnline} from '../../../context/connectivity';
import type {useCodeLookup} from '../../../services/scan';

const NOT_FOUND = 'Item not found';

interface Props {
  lookup: ReturnType<typeof useCodeLookup>;
  onRetry: (code: string) => void;
}

/** Why the last code gave no product. */
export function LookupNotice({lookup, onRetry}: Props) {
  const isOnline = useIsOnline();
  const isUnknown = lookup.data === null;
  useEffect(() => {
    if (isUnknown) {
      AccessibilityInfo.announceForAccessibility(NOT_FOUND);
    }
  }, [isUnknown]);
  if (!isOnline) {
    return (
      <Banner
        tone="warning"
        icon="cloud-offline-outline"
        message="Looking up an item needs a connection. Printer labels still work."
      />
    );
  }
  if (isUnknown) {
    return (
      <Banner tone="bad" title={NOT_FOUND}>
        <Text variant="small" numberOfLines={2}>
          No item has the code {lookup.variables}
        </Text>
      </Banner>
    );
  }
  return lookup.isError ? (
    <RetryBanner error={lookup.error} onRetry={() => onRetry(lookup.variables)} />
  ) : null;
}
