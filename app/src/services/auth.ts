import {useMutation, useQuery} from '@tanstack/react-query';
import {requestCode, verifyCode} from '@supply/contract/auth';
import {getHealth, listDemoMail, listDemoPeople} from '@supply/contract/service';
import {SECOND} from '@supply/contract/time';
import {DEVICE} from '../device/credentials';
import {send} from './http';
import {beginSession} from './tokens';

export const useRequestCode = () =>
  useMutation({mutationFn: (email: string) => send(requestCode, {body: {email}})});

export const useVerify = () =>
  useMutation({
    mutationFn: async (proof: {email: string; code: string} | {token: string}) =>
      beginSession(await send(verifyCode, {body: {...proof, ...DEVICE}})),
  });

/** Empty unless the server is the demo. */
export const useDemoPeople = () =>
  useQuery({
    queryKey: ['demo', 'people'],
    queryFn: async () =>
      (await send(getHealth, {})).demo ? (await send(listDemoPeople, {})).items : [],
  }).data ?? [];

export const useCaughtCode = (email: string, enabled: boolean) =>
  useQuery({
    queryKey: ['demo', 'code', email],
    queryFn: async () => {
      const {items} = await send(listDemoMail, {query: {to: email}});
      return items.flatMap(mail => /^\d{6}/.exec(mail.subject) ?? [])[0] ?? null;
    },
    enabled,
    gcTime: 0,
    refetchInterval: SECOND / 2,
  }).data;
