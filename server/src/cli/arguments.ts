import {parseArgs, type ParseArgsConfig} from 'node:util';
import {StartupError} from '../platform/errors';

/** One path and any options, or the usage. */
export function pathAndOptions<const Options extends ParseArgsConfig['options']>(
  args: string[],
  usage: string,
  options?: Options,
) {
  let parsed;
  try {
    parsed = parseArgs({args, options: options as Options, allowPositionals: true});
  } catch (error) {
    throw new StartupError(`${(error as Error).message}\nUsage: supply ${usage}`);
  }
  const [path, extra] = parsed.positionals;
  if (!path || extra) {
    throw new StartupError(`Usage: supply ${usage}`);
  }
  return {path, options: parsed.values};
}
