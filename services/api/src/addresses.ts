import { networkInterfaces } from 'node:os'

const EVERY_INTERFACE = ['0.0.0.0', '::']
const VIRTUAL_INTERFACE =
  /^(docker|br-|veth|virbr|vmnet|vbox|utun|tun|tailscale|wg)/i

/** The address to open on this computer. */
export const localUrl = (host: string, port: number): string => {
  const name = EVERY_INTERFACE.includes(host) ? '127.0.0.1' : host
  return `http://${name.includes(':') ? `[${name}]` : name}:${port}`
}

/** The address to open on a phone on the same Wi-Fi, if there is a network. */
export const lanUrl = (port: number): string | null => {
  const found = Object.entries(networkInterfaces()).flatMap(
    ([name, addresses = []]) =>
      addresses
        .filter(
          ({ family, internal, address }) =>
            family === 'IPv4' && !internal && !address.startsWith('169.254.'),
        )
        .map(({ address }) => ({
          address,
          isVirtual: VIRTUAL_INTERFACE.test(name),
        })),
  )
  const best = found.find(({ isVirtual }) => !isVirtual) ?? found[0]
  return best ? `http://${best.address}:${port}` : null
}
