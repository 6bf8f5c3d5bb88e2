import {readdirSync} from 'node:fs';
import sharp from 'sharp';
import {packagePath} from '../platform/package-root';
import type {Picture} from './picture';

const FOLDER = packagePath('server/static/pictures');
const NAMES = new Set(readdirSync(FOLDER));

/** A drawing's main parts are `currentColor`. */
const COLORS = new Map(
  Object.entries({
    black: '#1E293B',
    blue: '#3B82F6',
    brown: '#92603A',
    cyan: '#06B6D4',
    gray: '#94A3B8',
    green: '#22C55E',
    magenta: '#DB2777',
    orange: '#F97316',
    pink: '#F472B6',
    purple: '#8B5CF6',
    red: '#EF4444',
    tan: '#E2B980',
    teal: '#14B8A6',
    white: '#F8FAFC',
    yellow: '#FACC15',
  }),
);

export function findDrawing(name: string, color?: string): Picture | undefined {
  const value = color === undefined ? undefined : COLORS.get(color);
  if (!NAMES.has(`${name}.svg`) || (color !== undefined && !value)) {
    return undefined;
  }
  const stylesheet = value && `svg {color: ${value} !important}`;
  return {
    key: `drawing ${name} ${color}`,
    open: side => sharp(`${FOLDER}/${name}.svg`, {svg: {stylesheet}}).resize(side, side),
  };
}
