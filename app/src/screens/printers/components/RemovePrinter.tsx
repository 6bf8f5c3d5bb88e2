import {Dialog} from '../../../components/Dialog';
import {messageOf} from '../../../services/api-error';
import {type KnownPrinter, useRemovePrinter} from '../../../services/printers';
import {showToast} from '../../../utils/toasts';

interface Props {
  printer: KnownPrinter;
  onClose: () => void;
  onRemoved?: () => void;
}

export function RemovePrinter({printer: {id, nickname, shared}, onClose, onRemoved}: Props) {
  const remove = useRemovePrinter();
  // A promise rather than callbacks, because the dialog is gone before the reply.
  const confirm = () =>
    void remove.mutateAsync(id).then(
      () => {
        showToast(`Removed ${nickname}`);
        onRemoved?.();
      },
      (error: unknown) => showToast(`${nickname} was not removed. ${messageOf(error)}`, 'bad'),
    );
  return (
    <Dialog
      title={`Remove ${nickname}?`}
      message={
        shared
          ? 'It goes for everyone in the company, and its QR label stops working.'
          : 'Your orders stay as they are.'
      }
      confirm="Remove printer"
      keep="Keep it"
      onConfirm={confirm}
      onClose={onClose}
    />
  );
}
