import { isIPv4, isIPv6 } from 'node:net'

const groupsOf = (ipv6: string): string[] => {
  const shortest = new URL(`http://[${ipv6}]`).hostname.slice(1, -1)
  const [head = [], tail = []] = shortest
    .split('::')
    .map((half) => half.split(':').filter(Boolean))
  const zeros = Array<string>(8 - head.length - tail.length).fill('0')
  return [...head, ...zeros, ...tail]
}

/** Some proxies add the port, and a link-local address has a zone. */
const bare = (address: string): string =>
  address
    .replace(/^\[(.*)\](:\d+)?$/, '$1')
    .replace(/^(?:::ffff:)?([\d.]+)(:\d+)?$/i, '$1')
    .replace(/%.*/, '')

/** What counts as one address. An IPv6 customer can pick any in their /64. */
export const networkOf = (address: string | undefined): string => {
  const ip = bare(address ?? '')
  if (isIPv4(ip)) return ip
  return isIPv6(ip) ? `${groupsOf(ip).slice(0, 4).join(':')}::/64` : 'unknown'
}
