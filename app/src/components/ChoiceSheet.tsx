import {useState} from 'react';
import {matching, SEARCHABLE_FROM, textsOfChoice} from '../utils/choice-search';
import {RowGroup} from './Card';
import {Row} from './Row';
import {SearchBar} from './SearchBar';
import {Sheet} from './Sheet';
import {Text} from './Text';

const MAX_SHOWN = 50;

export interface Choice<Value> {
  value: Value;
  title: string;
  detail?: string;
}

interface Props<Value> {
  title: string;
  choices: Choice<Value>[];
  value: Value;
  onChoose: (value: Value) => void;
  onClose: () => void;
}

/** Picks one of any number of choices, with search when there are many. */
export function ChoiceSheet<Value>({title, choices, value, onChoose, onClose}: Props<Value>) {
  const [query, setQuery] = useState('');
  const matches = matching(choices, query, textsOfChoice);
  return (
    <Sheet title={title} onClose={onClose}>
      {choices.length >= SEARCHABLE_FROM && (
        <SearchBar label="Search" value={query} onChangeText={setQuery} />
      )}
      {matches.length === 0 ? (
        <Text tone="quiet">Nothing matches. Try fewer words.</Text>
      ) : (
        <RowGroup>
          {matches.slice(0, MAX_SHOWN).map(choice => (
            <Row
              key={String(choice.value)}
              title={choice.title}
              detail={choice.detail}
              selected={choice.value === value}
              onPress={() => {
                onChoose(choice.value);
                onClose();
              }}
            />
          ))}
        </RowGroup>
      )}
      {matches.length > MAX_SHOWN && (
        <Text variant="small" tone="quiet">
          Search to see the other {matches.length - MAX_SHOWN}.
        </Text>
      )}
    </Sheet>
  );
}
