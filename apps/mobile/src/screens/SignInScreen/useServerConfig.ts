import { readConfig, type ServerConfig } from '@mess/shared/api/accounts'
import { createClient } from '@mess/shared/api/client'
import { useEffect, useState } from 'react'

/** What a server offers, once it has said. */
export const useServerConfig = (server: string): ServerConfig | undefined => {
  const [configs, setConfigs] = useState<Record<string, ServerConfig>>({})
  useEffect(() => {
    if (!server) return
    readConfig(createClient({ server })).then(
      (config) => setConfigs((known) => ({ ...known, [server]: config })),
      () => {},
    )
  }, [server])
  return configs[server]
}
