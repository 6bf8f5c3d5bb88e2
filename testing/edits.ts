/** Lines or list items as `{'PEN-1': 2}`. */
export const quantities = lines => Object.fromEntries(lines.map(({sku, qty}) => [sku, qty]));

export const cartOf = async user => quantities((await user.get('/cart')).lines);

export const listsOf = async user => (await user.get('/lists')).items;

/** The body of a sync for changes made just now. */
export const syncOf = changes => ({
  sentAt: 0,
  edits: changes.map(change => ({id: crypto.randomUUID(), at: 0, change})),
});

/** Changes a user's cart or lists as another of their devices would. */
export const makeChanges = (user, changes) => user.post('/sync', syncOf(changes));
