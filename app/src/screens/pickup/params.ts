export type PickupParams = {PickupPass: {id: string}};
