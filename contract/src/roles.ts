import {z} from 'zod';

export const role = z.enum(['buyer', 'approver', 'admin']);
export type Role = z.infer<typeof role>;

export const canApprove = (user: {role: Role}) => user.role !== 'buyer';
