import {embeddedFolder} from '../backup/archive';
import {unpack} from '../backup/unpack';
import {pathAndOptions} from './arguments';

export async function run(args: string[]) {
  const {path: file} = pathAndOptions(args, 'restore FILE');
  const folder = embeddedFolder();
  await unpack(file, folder);
  console.log(`Restored ${file} into ${folder}`);
}
