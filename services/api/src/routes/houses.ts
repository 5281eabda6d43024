import { joinInput, newHouseInput } from '@mess/shared/commands/founding'
import { housesOfUser } from '../db/directory'
import { authorOf, callerOf, writeHeaders } from '../http/caller'
import { joinByInvite, createHouse } from '../services/founding'
import { premiumOf } from '../services/premium'
import type { Services } from '../services/services'
import type { Api } from './api'

export const houseRoutes = (api: Api, services: Services): void => {
  api.get('/houses', { schema: { summary: 'List my houses' } }, (request) =>
    housesOfUser(services.db, callerOf(request).user.id),
  )
  api.get(
    '/me/premium',
    { schema: { summary: 'Read my premium, across my houses' } },
    (request) => premiumOf(services.db, callerOf(request).user.id),
  )
  api.post(
    '/houses',
    {
      schema: {
        summary: 'Create a house',
        headers: writeHeaders,
        body: newHouseInput,
      },
    },
    (request) => createHouse(services, authorOf(request), request.body),
  )
  api.post(
    '/houses/join',
    {
      schema: {
        summary: 'Join a house by its House ID or its link',
        headers: writeHeaders,
        body: joinInput,
      },
    },
    (request) =>
      joinByInvite(services, authorOf(request), request.body, request.ip),
  )
}
