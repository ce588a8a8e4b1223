export function createDialer(onOpen = () => {}) {
  const openedNumbers = []

  return {
    async open(number) {
      openedNumbers.push(number)
      await onOpen(number)
    },

    openedNumbers
  }
}
