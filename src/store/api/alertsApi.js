import { api, read, write } from './api'

export const alertsApi = api.injectEndpoints({
  endpoints: build => ({
    alert: read(build, alertId => `/alerts/${alertId}`),

    acknowledgeAlert: write(build, alertId => ({ method: 'POST', path: `/alerts/${alertId}/ack` })),

    closeAlert: write(build, ({ alertId, reason }) => ({
      method: 'POST',
      path: `/alerts/${alertId}/close`,
      body: { reason }
    }))
  })
})

export const { useAlertQuery, useAcknowledgeAlertMutation, useCloseAlertMutation } = alertsApi
