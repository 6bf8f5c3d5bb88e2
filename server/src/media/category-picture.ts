import {CATEGORY_SEPARATOR} from '@supply/contract/products';

/** The beginnings of words that call for each drawing. The first match wins, so narrow ones lead. */
export const CATEGORY_WORDS = {
  'ink-set': 'ink (&|and) toner',
  drum: 'drum|imaging',
  maintenance: 'maintenance|fuser|waste toner',
  ribbon: 'ribbon',
  toner: 'toner',
  ink: 'inks?\\b|cartridge',
  'paper-towels': 'towel|paper product|napkin',
  'paper-roll': 'toilet|bath tissue|receipt',
  tissues: 'tissue',
  'paper-clip': 'fastener|clips?\\b',
  shredder: 'shredder',
  'sticky-notes': 'sticky|self-stick',
  notebook: 'notebook|pads?\\b|planner|calendar',
  labels: 'label',
  envelope: 'envelope|mail',
  ream: 'paper|stationery',
  printer: 'printer|scanner|copier|machine|fax',
  highlighter: 'highlighter',
  marker: 'marker',
  pencil: 'pencil|eraser',
  pen: 'pens?\\b|writing',
  crayons: 'arts?\\b|craft|school|classroom',
  binder: 'binder',
  folder: 'folder|filing',
  'tape-dispenser': 'tape|adhesive',
  scissors: 'scissor|cutt',
  stapler: 'stapl|desk (tool|accessor|suppl)|office suppl',
  calculator: 'calculator',
  'usb-drive': 'memory|flash|drives?\\b',
  'storage-box': 'storage|organi[sz]',
  cable: 'cable|adapter',
  battery: 'batter',
  'power-strip': 'power|surge',
  monitor: 'monitor|display|screen',
  'laptop-bag': 'bags? (&|and) cases|briefcase|backpack|luggage',
  router: 'network|router',
  keyboard: 'keyboard',
  mouse: 'mice|mouse|peripheral',
  headset: 'audio|headset|headphone|speaker',
  webcam: 'camera|webcam|video',
  phone: 'phone|telephone',
  laptop: 'tech|computer|laptop|electronic',
  chair: 'chair|seating',
  bookcase: 'bookcase|shelv',
  'file-cabinet': 'cabinet',
  table: 'tables?\\b',
  whiteboard: 'board|whiteboard|presentation',
  lamp: 'lamp|light|furnishing|decor',
  desk: 'desk|furniture',
  microwave: 'appliance',
  water: 'water|beverage|drink',
  snack: 'snack|food',
  plate: 'plate|cutlery',
  cup: 'coffee|tea\\b|cups?\\b|breakroom|kitchen',
  glove: 'glove',
  'first-aid': 'first aid|safety|medical|health',
  'trash-bag': 'trash|waste',
  'pump-bottle': 'soap|saniti|hand care',
  spray: 'clean|janitor|disinfect|facilit',
};

const RULES = Object.entries(CATEGORY_WORDS).map(([drawing, beginnings]) => ({
  drawing,
  pattern: new RegExp(`\\b(${beginnings})`, 'i'),
}));

function pictureFor(category: string) {
  for (const level of category.split(CATEGORY_SEPARATOR).reverse()) {
    const rule = RULES.find(({pattern}) => pattern.test(level));
    if (rule) {
      return `/media/drawings/${rule.drawing}`;
    }
  }
  return '/media/drawings/box';
}

const pictures = new Map<string, string>();

/** The picture for a product that has none of its own, by the deepest level of its category that is known. */
export function categoryPictureUrl(category: string) {
  const url = pictures.get(category) ?? pictureFor(category);
  pictures.set(category, url);
  return url;
}
