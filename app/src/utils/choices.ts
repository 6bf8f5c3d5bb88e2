import {type Address, formatPlace} from '@supply/contract/profile';

export const addressChoices = (addresses: Address[]) =>
  addresses.map(address => ({
    value: address.id,
    title: address.label,
    detail: formatPlace(address),
  }));

export const costCenterChoices = (costCenters: string[]) => [
  ...costCenters.map(name => ({value: name, title: name})),
  {value: null, title: 'No cost center'},
];
