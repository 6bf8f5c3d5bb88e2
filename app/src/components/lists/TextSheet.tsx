import {type ReactNode, useState} from 'react';
import type {ZodType} from 'zod';
import {problemWith} from '@supply/contract/fields';
import {Button} from '../Button';
import {Dialog} from '../Dialog';
import {Field} from '../Field';
import {Sheet} from '../Sheet';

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

/** Asks for one line of text, and asks again before throwing away what was typed. */
export function TextSheet(props: Props) {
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
  return (
    <Sheet
      title={title}
      onClose={() => (text.trim() === initial ? onClose() : setIsAsking(true))}
      footer={<Button title={action} disabled={disabled} onPress={save} />}>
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
      {isAsking && (
        <Dialog
          title="Discard what you typed?"
          message="It has not been saved."
          confirm="Discard"
          keep="Keep editing"
          onConfirm={onClose}
          onClose={() => setIsAsking(false)}
        />
      )}
    </Sheet>
  );
}
