import { readConfig, type ServerConfig } from '@mess/shared/api/accounts'
import { createClient } from '@mess/shared/api/client'
import { useEffect, useState } from 'react'
import { useHasPainted } from '../../hooks/useHasPainted'

/** What a server offers, once it has said. */
export const useServerConfig = (server: string): ServerConfig | undefined => {
  const [configs, setConfigs] = useState<Record<string, ServerConfig>>({})
  const hasPainted = useHasPainted()
  useEffect(() => {
    if (!server || !hasPainted) return
    readConfig(createClient({ server })).then(
      (config) => setConfigs((known) => ({ ...known, [server]: config })),
      () => {},
    )
  }, [server, hasPainted])
  return configs[server]
}
