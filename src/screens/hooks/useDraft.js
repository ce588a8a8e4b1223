import { useState } from 'react'

/** Edits on top of `saved`. A poll may refresh `saved` at any time without touching them. */
export function useDraft(saved) {
  const [edits, setEdits] = useState({})
  const changes = whatDiffers(edits, saved)

  return {
    values: { ...saved, ...edits },
    changes,
    isDirty: Object.keys(changes).length > 0,

    // An edit that is taken back is forgotten, or it would later undo someone else's change.
    edit: fields => setEdits(earlier => whatDiffers({ ...earlier, ...fields }, saved)),

    /** Forgets the edits that were there at this render, and keeps any made since. */
    markSaved: () => setEdits(latest => whatDiffers(latest, edits))
  }
}

function whatDiffers(fields, reference) {
  const entries = Object.entries(fields)
  return Object.fromEntries(entries.filter(([field, value]) => value !== reference[field]))
}
