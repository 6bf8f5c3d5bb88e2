import {useState} from 'react';
import {countOf} from '@supply/contract/words';
import {RowGroup} from '../../components/Card';
import {Chip} from '../../components/Chip';
import {EmptyState} from '../../components/EmptyState';
import {ListScreen} from '../../components/ListScreen';
import {Loaded} from '../../components/Loaded';
import {Row} from '../../components/Row';
import {SearchBar} from '../../components/SearchBar';
import {Section} from '../../components/Section';
import {Text} from '../../components/Text';
import {useProfile} from '../../services/profile';
import {matching, SEARCHABLE_FROM, textsOfChoice} from '../../utils/choice-search';
import {addressChoices} from '../../utils/choices';
import {DefaultCostCenter} from './components/DefaultCostCenter';
import {Freshness} from './components/Freshness';
import {useDefaultChoice} from './use-default-choice';

export function AddressesScreen() {
  const query = useProfile();
  const profile = query.data;
  const [search, setSearch] = useState('');
  const {choose, saving} = useDefaultChoice();
  const defaultId = saving?.shipToId ?? profile?.user.defaultShipToId;
  // The default on opening comes first, and rows then stay where they are under the thumb.
  const [firstId] = useState(defaultId);
  const addresses = addressChoices(profile?.addresses ?? []).sort(
    (a, b) => Number(b.value === firstId) - Number(a.value === firstId),
  );
  return (
    <ListScreen
      onRefresh={query.refetch}
      top={
        addresses.length >= SEARCHABLE_FROM && (
          <SearchBar label="Search addresses" value={search} onChangeText={setSearch} />
        )
      }
      before={
        !search && (
          <Loaded query={query}>
            {loaded => (
              <>
                <Freshness queries={[query]} />
                {loaded.company.costCenters.length > 0 && (
                  <RowGroup>
                    <DefaultCostCenter {...loaded} />
                  </RowGroup>
                )}
                <Section title={countOf(addresses.length, 'address', 'addresses')}>
                  <Text variant="small" tone="quiet" className="px-1">
                    Choose the one that checkout starts with.
                  </Text>
                </Section>
              </>
            )}
          </Loaded>
        )
      }
      items={matching(addresses, search, textsOfChoice)}
      keyOf={address => address.value}
      renderItem={({value, title, detail}) => (
        <RowGroup>
          <Row
            icon="location-outline"
            tone={value === defaultId ? 'brand' : 'quiet'}
            title={title}
            detail={detail}
            selected={value === defaultId}
            onPress={() => choose({shipToId: value}, title)}>
            {value === defaultId && <Chip tone="brand" label="Your default" />}
          </Row>
        </RowGroup>
      )}
      empty={
        profile && (
          <EmptyState
            icon="location-outline"
            title="No address found"
            message="Try fewer words, or ask your account administrator to add it."
          />
        )
      }
    />
  );
}
