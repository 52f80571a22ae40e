import { useFocusEffect } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { DoorAssignment } from '@wind-band/contract/tickets';
import { useCallback, useEffect, useState } from 'react';
import { getErrorCode } from '../../../api/errors';
import type { KeyValueStorage } from '../../../ports/storage';
import { useServices } from '../../../services-context';

const STORAGE_KEY = 'door-invitation-code';

/** Fetches an invitation, and keeps its code on the phone while it is valid, so that its link is needed only once. */
export function useDoorAssignment(invitationCode: string): UseQueryResult<DoorAssignment> {
  const { api, storage } = useServices();
  const query = useQuery(api.tickets.getDoorAssignment.queryOptions({ input: { invitationCode } }));
  const { isSuccess, error } = query;

  useEffect(() => {
    if (isSuccess) storage.setItem(STORAGE_KEY, invitationCode);
    if (getErrorCode(error) === 'DOOR_INVITATION_INVALID' && storage.getItem(STORAGE_KEY) === invitationCode) {
      removeSavedInvitationCode(storage);
    }
  }, [error, invitationCode, isSuccess, storage]);

  return query;
}

export function useSavedInvitationCode(): string | null {
  const { storage } = useServices();
  const [invitationCode, setInvitationCode] = useState<string | null>(null);
  useFocusEffect(useCallback(() => setInvitationCode(storage.getItem(STORAGE_KEY)), [storage]));
  return invitationCode;
}

export function removeSavedInvitationCode(storage: KeyValueStorage): void {
  storage.removeItem(STORAGE_KEY);
}
