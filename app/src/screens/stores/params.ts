export type StoreParams = {StorePicker: undefined};
