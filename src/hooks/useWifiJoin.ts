import { useMutation } from '@tanstack/react-query';

import type { WifiPayload } from '@/core/codes/codePayload';
import { useDependencies } from '@/providers/DependenciesProvider';
import type { WifiJoinOutcome } from '@/services/device/wifiConnector';

export interface WifiJoinResult {
  outcome: WifiJoinOutcome;
  isPasswordCopied: boolean;
}

interface WifiJoin {
  joinNetwork: () => void;
  isJoining: boolean;
  result: WifiJoinResult | undefined;
}

/** Unless the join is confirmed, the password is copied so that the user can paste it. */
export function useWifiJoin(network: WifiPayload): WifiJoin {
  const { wifiConnector, clipboard } = useDependencies();
  const mutation = useMutation({
    async mutationFn(): Promise<WifiJoinResult> {
      const outcome = await wifiConnector.joinNetwork(network);
      if (outcome === 'joined' || network.password === null) {
        return { outcome, isPasswordCopied: false };
      }
      const isPasswordCopied = await clipboard.copyText(network.password).then(
        () => true,
        () => false,
      );
      return { outcome, isPasswordCopied };
    },
  });
  return {
    joinNetwork: () => mutation.mutate(),
    isJoining: mutation.isPending,
    result: mutation.data,
  };
}
