import { useEffect, useState } from 'react'

const POLL_MS = 500

export function tellPanel(subject, order) {
  return fetch(`/panel/${subject}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(order)
  })
}

/** Null while `npm run dev` does not answer. */
export function usePanelState() {
  const [state, setState] = useState(null)

  useEffect(() => {
    const refresh = () => readState().then(setState, () => setState(null))
    const timer = setInterval(refresh, POLL_MS)
    refresh()
    return () => clearInterval(timer)
  }, [])

  return state
}

async function readState() {
  const response = await fetch('/panel/state')
  return response.json()
}
