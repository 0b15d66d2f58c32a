import type { RelayClient, RelayResult } from "@app/services/relay/RelayClient"
import type { RelayService } from "@app/services/RelayService"
import { decodeBase64 } from "@core/crypto/bytes"
import { DEVELOPMENT_PUBLIC_KEY } from "@dev/relay/developmentKey"

import type { FakeDevice } from "./FakeDevice"

type RelayCall<Args extends unknown[], Value> = (...args: Args) => Promise<RelayResult<Value>>

/** Pins the development key, and reaches `client` only while `device` is online. */
export function createDevelopmentRelayService(
  device: FakeDevice,
  client: RelayClient
): RelayService {
  function requireNetwork<Args extends unknown[], Value>(
    call: RelayCall<Args, Value>
  ): RelayCall<Args, Value> {
    return (...args) => (device.isOffline ? Promise.resolve({ kind: "offline" }) : call(...args))
  }

  return {
    loadRelay: () => ({
      publicKeys: [decodeBase64(DEVELOPMENT_PUBLIC_KEY)],
      client: {
        getSession: requireNetwork(client.getSession),
        approveSession: requireNetwork(client.approveSession),
        deliverLogin: requireNetwork(client.deliverLogin),
        denySession: requireNetwork(client.denySession),
        linkAccount: requireNetwork(client.linkAccount),
        unlinkAccount: requireNetwork(client.unlinkAccount),
        listApprovals: requireNetwork(client.listApprovals),
      },
    }),
  }
}
