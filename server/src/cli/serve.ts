import {readSettings} from '../platform/settings';
import {startService} from '../service';
import {stopOnSignal} from './stop-on-signal';

export async function run() {
  const service = await startService(readSettings());
  stopOnSignal(service.stop);
}
