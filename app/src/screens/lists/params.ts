export type ListParams = {Lists: undefined; List: {id: string}};
