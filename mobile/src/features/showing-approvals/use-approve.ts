import { showingApprovalsApi } from '@open-house/contract/showing-approvals/endpoints';
import { useWrite } from '@/api/writes';
import { toast } from '@/ui/toast';

export function useApprove(): (approval: { requestId: string; slot: string }) => Promise<void> {
  const approve = useWrite(showingApprovalsApi.approve);
  return async (approval) => {
    await approve(approval);
    toast.success('Showing approved. Everyone has been told.');
  };
}
