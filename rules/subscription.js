import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays'
import { parseISO } from 'date-fns/parseISO'

export const SUBSCRIPTION_WARNING_DAYS = 30

/** 0 on the last day, which still counts, and negative once the subscription has ended. */
export function subscriptionDaysLeft({ subscriptionEndsAt }, now) {
  return differenceInCalendarDays(parseISO(subscriptionEndsAt), now)
}
