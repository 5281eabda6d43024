import type { NewHouse } from '../commands/founding'
import type { MonthId } from '../ledger/dates'
import type { Snapshot } from '../ledger/packing'
import type { Client } from './client'
import {
  KEY_HEADER,
  type AuditPage,
  type AuditQuery,
  type ChangePage,
  type Head,
  type HouseDetails,
  type HouseSummary,
  type MonthReply,
} from './protocol'

export const housePath = (houseId: string): string =>
  `/houses/${encodeURIComponent(houseId)}`

export const listHouses = (client: Client): Promise<HouseSummary[]> =>
  client.request({ url: '/houses' })

const post = (client: Client, url: string, key: string, data: object) =>
  client.request<HouseDetails>({
    method: 'POST',
    url,
    data,
    headers: { [KEY_HEADER]: key },
  })

export const createHouse = (
  client: Client,
  key: string,
  house: NewHouse,
): Promise<HouseDetails> => post(client, '/houses', key, house)

export const joinHouse = (
  client: Client,
  key: string,
  invite: { code: string } | { joinToken: string },
): Promise<HouseDetails> => post(client, '/houses/join', key, invite)

export const readHouse = (
  client: Client,
  houseId: string,
): Promise<HouseDetails> => client.request({ url: housePath(houseId) })

export const readSnapshot = (
  client: Client,
  houseId: string,
): Promise<Snapshot> =>
  client.request({ url: `${housePath(houseId)}/snapshot` })

export const readMonth = (
  client: Client,
  houseId: string,
  monthId: MonthId,
): Promise<MonthReply> =>
  client.request({ url: `${housePath(houseId)}/months/${monthId}` })

export const readChanges = (
  client: Client,
  houseId: string,
  { seq, mark }: Head,
): Promise<ChangePage> =>
  client.request({
    url: `${housePath(houseId)}/changes`,
    params: { since: seq, mark },
  })

export const readAudit = (
  client: Client,
  houseId: string,
  params: AuditQuery,
): Promise<AuditPage> =>
  client.request({ url: `${housePath(houseId)}/audit`, params })
