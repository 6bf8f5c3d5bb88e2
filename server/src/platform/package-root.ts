import {createRequire} from 'node:module';
import {dirname, join} from 'node:path';

// Resolving the package by its own name works alike from source and from the bundle.
const root = dirname(createRequire(import.meta.url).resolve('b2b-supply-ordering/package.json'));

export const packagePath = (...segments: string[]) => join(root, ...segments);
