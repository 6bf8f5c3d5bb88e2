import {RowGroup} from '../../../components/Card';
import {ListRow} from '../../../components/lists/ListRow';
import {ListsPending} from '../../../components/lists/ListsPending';
import {Row} from '../../../components/Row';
import {Section} from '../../../components/Section';
import {useAppNavigation} from '../../../navigation/use-app-navigation';
import {useAreListsLoaded, useLists} from '../../../services/lists';

const SHOWN = 4;

export function HomeLists() {
  const navigation = useAppNavigation();
  const isLoaded = useAreListsLoaded();
  const lastChanged = [...useLists()]
    .sort((a, b) => b.updatedAt.localeCompare(a.updatedAt))
    .slice(0, SHOWN);
  const seeAll = () => navigation.navigate('Lists');
  return (
    <Section title="Lists" action={{title: 'See all', label: 'See all lists', onPress: seeAll}}>
      {isLoaded || lastChanged.length > 0 ? (
        <RowGroup>
          {lastChanged.map(list => (
            <ListRow
              key={list.id}
              list={list}
              onPress={() => navigation.navigate('List', {id: list.id})}
            />
          ))}
          {lastChanged.length === 0 && (
            <Row
              icon="list-outline"
              title="No lists yet"
              detail="Start one to reorder with a tap"
              onPress={seeAll}
            />
          )}
        </RowGroup>
      ) : (
        <ListsPending />
      )}
    </Section>
  );
}
