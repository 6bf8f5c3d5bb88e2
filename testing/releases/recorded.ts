import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';

export const RELEASES = readdirSync(import.meta.dirname).filter(name => /^\d/.test(name));

export const releaseFile = (version, name) => join(import.meta.dirname, version, name);

export const recordedJson = (version, name) =>
  JSON.parse(readFileSync(releaseFile(version, name), 'utf8'));
