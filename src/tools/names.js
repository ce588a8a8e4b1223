export function firstName(displayName) {
  return displayName.split(' ')[0]
}

export function initials(displayName) {
  const firstLetters = displayName.split(' ').map(word => Array.from(word)[0])
  return firstLetters.slice(0, 2).join('').toUpperCase()
}

export function capitalise(text) {
  return text[0].toUpperCase() + text.slice(1)
}
