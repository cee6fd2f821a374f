import { api, type UpdateMemberRequest, useUpdateMemberMutation } from '@/api';
import { useGroup } from '@/hooks/useGroup';
import { useAppDispatch } from '@/store/hooks';

type SaveMember = (memberId: number, changes: UpdateMemberRequest) => Promise<void>;

/** Returns a function that saves `changes`, updates the cached roster and rejects with an ApiError. */
export function useMemberUpdate(): SaveMember {
  const groupId = useGroup().id;
  const dispatch = useAppDispatch();
  const [updateMember] = useUpdateMemberMutation();

  return async (memberId, changes) => {
    const updatedMember = await updateMember({ memberId, updateMemberRequest: changes }).unwrap();
    dispatch(
      api.util.updateQueryData('listMembers', { groupId }, ({ items }) => {
        const member = items.find(({ id }) => id === memberId);
        if (member) Object.assign(member, updatedMember);
      }),
    );
  };
}
