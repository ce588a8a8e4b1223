import { useState } from 'react'

/** Edits on top of `saved`. A poll may refresh `saved` at any time without touching them. */
export function useDraft(saved) {
  const [edits, setEdits] = useState({})
  const changed = Object.entries(edits).filter(([field, value]) => value !== saved[field])

  return {
    values: { ...saved, ...edits },
    changes: Object.fromEntries(changed),
    isDirty: changed.length > 0,
    edit: fields => setEdits(earlier => ({ ...earlier, ...fields })),

    /** Forgets the edits that were there at this render, and keeps any made since. */
    markSaved() {
      setEdits(latest => {
        const newer = Object.entries(latest).filter(([field, value]) => value !== edits[field])
        return Object.fromEntries(newer)
      })
    }
  }
}
