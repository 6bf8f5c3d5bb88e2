export type ListParams = {Lists: undefined};
