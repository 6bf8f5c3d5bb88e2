import {Chip} from '../../../components/Chip';

export function MakerChip({isOriginal}: {isOriginal: boolean}) {
  return isOriginal ? <Chip icon="ribbon-outline" label="Original" /> : <Chip label="Compatible" />;
}
