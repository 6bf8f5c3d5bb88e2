import {type ReactNode, useState} from 'react';
import type {ZodType} from 'zod';
import {problemWith} from '@supply/contract/fields';
import {Button} from '../Button';
import {Field} from '../Field';
import {Sheet} from '../Sheet';
import {Text} from '../Text';

interface Props {
  title: string;
  label: string;
  rule: ZodType<string>;
  initial?: string;
  action: string;
  disabled?: boolean;
  onSave: (text: string) => void;
  onClose: () => void;
  children?: ReactNode;
}

/**
 * The props of a `Sheet` that asks for one line of text, and asks again before throwing it away. Props,
 * so that an open sheet can take them on: iOS cannot close two stacked modals at once.
 */
export function useTextSheet(props: Props) {
  const {title, label, rule, initial = '', action, disabled, onSave, onClose, children} = props;
  const [text, setText] = useState(initial);
  const [hasTried, setHasTried] = useState(false);
  const [isAsking, setIsAsking] = useState(false);
  const problem = problemWith(rule, text);
  const save = () => {
    setHasTried(true);
    if (!problem && !disabled) {
      onClose();
      onSave(rule.parse(text));
    }
  };
  return {
    title,
    onClose: () => (text.trim() === initial ? onClose() : setIsAsking(true)),
    footer: isAsking ? (
      <>
        <Text role="alert" variant="strong" className="text-center">
          Discard what you typed?
        </Text>
        <Button variant="danger" title="Discard" onPress={onClose} />
        <Button variant="secondary" title="Keep editing" onPress={() => setIsAsking(false)} />
      </>
    ) : (
      <Button title={action} disabled={disabled} onPress={save} />
    ),
    children: (
      <>
        <Field
          autoFocus
          label={label}
          value={text}
          onChangeText={setText}
          onSubmitEditing={save}
          returnKeyType="done"
          error={hasTried ? problem : undefined}
        />
        {children}
      </>
    ),
  };
}

export const TextSheet = (props: Props) => <Sheet {...useTextSheet(props)} />;
