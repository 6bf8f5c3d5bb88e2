import {Fragment, useState} from 'react';
import {View} from 'react-native';
import type {PrinterDetail} from '@supply/contract/printers';
import type {Supply} from '@supply/contract/supplies';
import {CARD} from '../../../components/Card';
import {ChipRow, FilterChip} from '../../../components/Chip';
import {EmptyState} from '../../../components/EmptyState';
import {Section} from '../../../components/Section';
import {Text} from '../../../components/Text';
import type {KnownPrinter} from '../../../services/printers';
import {TIER_NAMES} from '../wording';
import {FullSet} from './FullSet';
import {SupplyRow} from './SupplyRow';

const FILTERED_FROM = 3;

/** A heading where the yield changes, else a line. A color sold in one size gets no heading. */
function Divider({supplies, index}: {supplies: Supply[]; index: number}) {
  const tier = supplies[index]?.yieldTier;
  const hasTiers = supplies.some(({yieldTier}) => yieldTier && yieldTier !== 'standard');
  if (hasTiers && tier !== supplies[index - 1]?.yieldTier) {
    return (
      <View className="bg-raised px-3 py-1.5">
        <Text variant="caption" tone="quiet">
          {tier ? `${TIER_NAMES[tier]} yield` : 'Yield not listed'}
        </Text>
      </View>
    );
  }
  return index > 0 ? <View className="mx-3 h-px bg-line" /> : null;
}

/** A printer's supplies, by color and then by yield. */
export function Supplies({model, saved}: {model: PrinterDetail; saved?: KnownPrinter}) {
  const {groups, compatibleSkus} = model;
  const [chosenTitle, setTitle] = useState<string>();
  const chosen = groups.find(group => group.title === chosenTitle);
  if (groups.length === 0) {
    return (
      <EmptyState
        icon="color-fill-outline"
        title="No supplies are listed"
        message="The catalog has nothing for this printer now. Search the number on the old cartridge."
      />
    );
  }
  return (
    <>
      {groups.length >= FILTERED_FROM && (
        <View className="-my-2">
          <ChipRow>
            <FilterChip label="All" selected={!chosen} onPress={() => setTitle(undefined)} />
            {groups.map(({title}) => (
              <FilterChip
                key={title}
                label={title}
                selected={title === chosen?.title}
                onPress={() => setTitle(title === chosen?.title ? undefined : title)}
              />
            ))}
          </ChipRow>
        </View>
      )}
      {!chosen && <FullSet groups={groups} savedId={saved?.id} />}
      {(chosen ? [chosen] : groups).map(({title, supplies}) => (
        <Section key={title} title={title}>
          <View className={`${CARD} overflow-hidden`}>
            {supplies.map((supply, index) => (
              <Fragment key={supply.product.sku}>
                <Divider supplies={supplies} index={index} />
                <SupplyRow supply={supply} compatibleSkus={compatibleSkus} saved={saved} />
              </Fragment>
            ))}
          </View>
        </Section>
      ))}
    </>
  );
}
