import {Button} from '../../../components/Button';

interface Props {
  what: string;
  query: {hasNextPage: boolean; isFetchingNextPage: boolean; fetchNextPage: () => Promise<unknown>};
}

export function ShowMore({what, query}: Props) {
  return query.hasNextPage ? (
    <Button
      small
      variant="plain"
      title={`Show more ${what}`}
      busy={query.isFetchingNextPage}
      onPress={() => void query.fetchNextPage()}
    />
  ) : null;
}
